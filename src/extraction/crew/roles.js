import { uniq } from 'es-toolkit';

import { endsClause, isText } from '../tokens';

/** True for a department, a role, or a job outside the app's departments such as catering. */
export function isCrewTerm({ meaning }) {
  return Boolean(meaning.departments || meaning.relatedDepartment || meaning.isOtherCrew);
}

function isCrewWord(token) {
  const { meaning } = token;
  return isCrewTerm(token) || meaning.isRoleWord || meaning.isHeadingSuffix || meaning.isCallWord || meaning.isFiller;
}

/** True for "Camera", "B Cam 1st AC" and "Grip call time". */
export function isOnlyCrewWords(tokens) {
  return tokens.some(isCrewTerm) && tokens.every((token) => token.type === 'number' || isCrewWord(token));
}

function getCrewWordShare(tokens) {
  const words = tokens.filter(isText);
  return words.filter(isCrewWord).length / words.length;
}

/**
 * Returns the piece of a line that names the job, or null. It is the one that is most purely crew words, so that
 * "Art Jones" and "Per Gaffer" in the name column are not taken for it.
 */
export function findRolePiece(pieces) {
  const worded = pieces.filter(({ tokens }) => tokens.some(isText));
  let best = null;
  worded.forEach((piece, index) => {
    const { tokens } = piece;
    if (!tokens.some(isCrewTerm) || tokens[0].meaning.isReference) {
      return;
    }
    const share = getCrewWordShare(tokens);
    const isRole = tokens.some(({ meaning }) => meaning.isRole);
    const couldBeName = index > 0 && share < 1 && !isRole;
    // A role further right follows a department column, or starts the next table.
    const winsTie = best && share === best.share && isRole && (!best.isRole || index > best.index + 1);
    if (!couldBeName && (!best || share > best.share || winsTie)) {
      best = { piece, share, isRole, index };
    }
  });
  return best?.piece ?? null;
}

/**
 * Returns the departments that a job belongs to, given the `heading` above it, and the `basis` for that:
 * `role`, `heading`, or `guess` (a related job, or an unknown one under a heading that two departments share).
 */
export function assignDepartments(tokens, heading) {
  const meanings = tokens.map(({ meaning }) => meaning);
  const headingDepartments = heading?.departments ?? [];
  if (meanings.some(({ departments, isFlexible }) => departments && !isFlexible)) {
    // "Production & Camera" lists two departments. "Camera PA" names one.
    const isListed = ({ meaning }, index) =>
      !meaning.isFlexible ||
      (meaning.isDepartmentName && (endsClause(tokens, index) || tokens[index + 1].text === 'and'));
    // An art director under a company's name is the agency's.
    const isUnderCompany = heading && !heading.isUntitled && headingDepartments.length === 0;
    const isGuess = isUnderCompany && meanings.some(({ isAgencyRole }) => isAgencyRole);
    return { departments: listDepartments(tokens.filter(isListed)), basis: isGuess ? 'guess' : 'role' };
  }
  // A runner, a best boy or a stylist belongs to the department that they are listed under.
  const usual = listDepartments(tokens);
  if (usual.length > 0) {
    const agreed = usual.filter((department) => headingDepartments.includes(department));
    const fallback = headingDepartments.length > 0 && !heading.call ? headingDepartments : usual;
    return { departments: agreed.length > 0 ? agreed : fallback, basis: 'role' };
  }
  if (meanings.some(({ isOtherCrew, isOutside }) => isOtherCrew || isOutside)) {
    return { departments: [], basis: 'role' };
  }
  const related = meanings.flatMap(({ relatedDepartment }) => relatedDepartment ?? []);
  if (related.length > 0) {
    const agreed = related.find((department) => headingDepartments.includes(department));
    return agreed ? { departments: [agreed], basis: 'role' } : { departments: related, basis: 'guess' };
  }
  return { departments: headingDepartments, basis: heading?.isShared ? 'guess' : 'heading' };
}

export function listDepartments(tokens) {
  return uniq(tokens.flatMap(({ meaning }) => meaning.departments ?? []));
}
