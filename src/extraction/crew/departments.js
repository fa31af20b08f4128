import { intersection, uniq } from 'es-toolkit';

import { endsClause, isText } from '../tokens';
import { couldBeName, listDepartments, listJobTokens } from './roles';

const RUNNER_DEPARTMENT = 'Production';

/**
 * Returns the departments of the job in `roleSegment`, given the `heading` above it and the departments of the line before.
 * `basis` says why: `role`, `heading`, or `related` (a job that only sometimes belongs to the department).
 */
export function assignDepartments(roleSegment, heading, previousDepartments = []) {
  const tokens = listJobTokens(roleSegment.tokens);
  const headingDepartments = heading?.departments ?? [];
  const related = tokens.flatMap(({ meaning }) => meaning.relatedDepartment ?? []);
  if (couldBeName(tokens)) {
    return confirmByHeading(listDepartments(tokens), headingDepartments);
  }
  if (tokens.some(({ meaning }) => meaning.departments && !meaning.isFlexible)) {
    const isListed = (token, index) => !token.meaning.isFlexible || isListItem(roleSegment.cell.text, tokens, index);
    // "Glam" heads both make-up and costume, but as a job it is make-up.
    const departments = uniq(
      tokens
        .filter((token, index) => token.meaning.departments && isListed(token, index))
        .flatMap(({ meaning }) => meaning.relatedDepartment ?? meaning.departments),
    );
    return isListedAsRunner(tokens, headingDepartments)
      ? confirmByHeading(departments, headingDepartments)
      : { departments, basis: 'role' };
  }
  if (tokens.some(({ meaning }) => meaning.departments)) {
    return { departments: resolveFlexibleRole(tokens, heading, previousDepartments), basis: 'role' };
  }
  if (tokens.some(({ meaning }) => meaning.isOtherCrew || (meaning.isNonCrew && !meaning.isRoleWord))) {
    return { departments: [], basis: 'role' };
  }
  if (related.length > 0) {
    return confirmByHeading(related, headingDepartments);
  }
  // A bare "Assistant" works for the person above.
  const isAssistant = tokens.filter(isText).every(({ meaning }) => meaning.isRoleWord && !meaning.isNonCrew);
  if (isAssistant && previousDepartments.length === 1 && (heading?.isShared || headingDepartments.length === 0)) {
    return { departments: previousDepartments, basis: 'heading' };
  }
  return { departments: headingDepartments, basis: heading?.isShared ? 'related' : 'heading' };
}

/** "PA (Wardrobe)", and a "Camera PA" under PRODUCTION, may be one of the runners. */
function isListedAsRunner(tokens, headingDepartments) {
  const index = tokens.findIndex(
    ({ meaning }) => meaning.isRole && meaning.isFlexible && meaning.departments[0] === RUNNER_DEPARTMENT,
  );
  return index === 0 || (index > 0 && headingDepartments.includes(RUNNER_DEPARTMENT));
}

function confirmByHeading(departments, headingDepartments) {
  const [agreed] = intersection(departments, headingDepartments);
  return agreed ? { departments: [agreed], basis: 'role' } : { departments, basis: 'related' };
}

/** "Production & Camera" and "HMU / Stylist" list two departments. "Camera PA" names one. */
function isListItem(text, tokens, index) {
  const { meaning, start, end } = tokens[index];
  if (meaning.isDepartmentName) {
    return endsClause(tokens, index) || tokens[index + 1].text === 'and';
  }
  return (
    meaning.departments?.length === 1 &&
    (text.slice(0, start).trim().endsWith('/') || text.slice(end).trim().startsWith('/'))
  );
}

/** A runner or a stylist belongs to the department that they are listed under, and a best boy to the head above them. */
function resolveFlexibleRole(tokens, heading, previousDepartments) {
  const usual = listDepartments(tokens);
  const headingDepartments = heading?.departments ?? [];
  const agreed = intersection(usual, headingDepartments);
  if (agreed.length === 0 && headingDepartments.length > 0 && !heading.call && usual.length === 1) {
    return headingDepartments;
  }
  const candidates = agreed.length > 0 ? agreed : usual;
  const continued = tokens.some(({ meaning }) => meaning.isRole) ? intersection(candidates, previousDepartments) : [];
  return continued.length > 0 ? continued : candidates;
}
