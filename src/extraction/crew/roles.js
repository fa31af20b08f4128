import { uniq } from 'es-toolkit';

import { isInProperName, isText } from '../tokens';

const MIN_CREW_WORD_SHARE = 0.5;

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

/** True for a segment that is a job which only crew have. An art director or a stylist could be the client's. */
export function isCrewJob(segment) {
  const isJob = ({ meaning }) => meaning.isRole && !meaning.isAgencyRole && !meaning.isFlexible;
  return segment !== null && segment.tokens.some(isJob) && isOnlyCrewWords(segment.tokens);
}

/** True for "Gaffer Sam Reed" and "Art Swing", but not for "Sunset Sound Stage". */
export function isMostlyCrewWords(tokens) {
  return (
    isCrewTerm(tokens[0]) ||
    tokens.some(({ meaning }) => meaning.isRole) ||
    getCrewWordShare(tokens) >= MIN_CREW_WORD_SHARE
  );
}

function getCrewWordShare(tokens) {
  const words = tokens.filter(isText);
  return couldBeName(tokens) ? 0 : words.filter(isCrewWord).length / words.length;
}

/** True when the only crew word of `tokens` could be part of a person's name. */
export function couldBeName(tokens) {
  return (
    tokens.some((token, index) => isCrewTerm(token) && isInProperName(token, index, tokens)) &&
    tokens.filter(isCrewWord).length === 1
  );
}

/** Drops a person's name from a cell that also holds their job, and all of "Per Gaffer". */
export function listJobTokens(tokens) {
  const jobTokens = tokens.filter(
    (token, index) => index === 0 || tokens[index + 1]?.type === 'term' || !isInProperName(token, index, tokens),
  );
  if (tokens[0].meaning.isReference) {
    return tokens.slice(0, 1);
  }
  return jobTokens.some(isCrewTerm) ? jobTokens : tokens;
}

/**
 * Returns the segment of a line that names the job, or null. It is the one that is most purely crew words, so that
 * "Art Jones" and "Per Gaffer" in the name column are not taken for it.
 */
export function findRoleSegment(segments) {
  const worded = segments.filter(({ tokens }) => tokens.some(isText));
  let best = null;
  worded.forEach((segment, index) => {
    const { tokens } = segment;
    if (!tokens.some(isCrewTerm) || tokens[0].meaning.isReference) {
      return;
    }
    const share = getCrewWordShare(tokens);
    const isRole = tokens.some(({ meaning }) => meaning.isRole);
    const isInNameColumn = index > 0 && share < 1 && !isRole && (share <= MIN_CREW_WORD_SHARE || best?.share > 0);
    // A role further right follows a department column, or starts the next table.
    const winsTie = best && share === best.share && isRole && (!best.isRole || index > best.index + 1);
    if (!isInNameColumn && (!best || share > best.share || winsTie)) {
      best = { segment, share, isRole, index };
    }
  });
  return best?.segment ?? null;
}

export function listDepartments(tokens) {
  return uniq(tokens.flatMap(({ meaning }) => meaning.departments ?? []));
}
