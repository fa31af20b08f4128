import { getVerticalDistance, isAligned } from '../neighbours';
import { countUnknownWords, isText, isUpperCase } from '../tokens';
import { isCrewTerm, isOnlyCrewWords, listDepartments } from './roles';
import { getColumnKind, isSubjectHeader, NON_CREW_COLUMN_KINDS } from './tableHeaders';

const MAX_SIZE_DIFFERENCE = 0.18;
/** In ems: a header this close under a heading belongs to it. */
export const MAX_HEADER_DISTANCE = 3.5;
const MAX_UNKNOWN_WORD_COUNT = 1;
const MAX_HEADING_WORD_COUNT = 5;
/** "GRIP", but not the abbreviations "G&E" and "HMU" */
const CAPITALISED_WORD_PATTERN = /[A-Z]{4}/;

/** Returns the headings that `line` starts, given the `current` one above it. */
export function readHeadings(line, current) {
  if (line.headers.length > 0) {
    return readHeaderHeadings(line, current);
  }
  // A heading can stand beside a count or repeat "CALL TIME".
  const segments = line.segments.filter(
    (segment) => segment.tokens.some(({ type }) => type !== 'number') && getColumnKind(segment) !== 'call',
  );
  if (
    segments[1] === line.roleSegment &&
    isKnownHeading(segments[0]) &&
    isOnlyCrewWords(segments[0].tokens) &&
    listDepartments(segments[0].tokens).length > 0
  ) {
    // The table has a department column.
    return [createHeading(segments[0])];
  }
  if (line.call) {
    return segments.length === 1 && isTimedHeading(segments[0], line, current)
      ? [createHeading(segments[0], line.call)]
      : [];
  }
  if (segments.length > 0 && segments.every(isKnownHeading)) {
    return segments.filter((segment) => matchesStyle(segment, current)).map((segment) => createHeading(segment));
  }
  return segments.length === 1 && current && isUnknownHeading(segments[0], current) ? [createHeading(segments[0])] : [];
}

/** "CAMERA (7:30 AM)". In a table of vendors, "Camera" beside a time is a delivery. */
function isTimedHeading(segment, { call, isTimeFirst }, current) {
  if (isTimeFirst) {
    return false;
  }
  if (isKnownHeading(segment)) {
    return segment.cell === call.cell || (matchesStyle(segment, current) && !current?.isNonCrew);
  }
  return Boolean(current?.call) && segment.cell === call.cell && isUnknownHeading(segment, current);
}

/** In "CAMERA | NAME | CALL" the first column names the department. "TITLE | NAME | CALL" keeps a heading just above. */
function readHeaderHeadings({ segments, headers: allHeaders }, current) {
  const headers = allHeaders.filter((header) => !['other', 'remark'].includes(getColumnKind(header)));
  const nonCrewHeader = headers.find((header) => NON_CREW_COLUMN_KINDS.includes(getColumnKind(header)));
  if (nonCrewHeader) {
    return [{ ...createHeading(nonCrewHeader), isNonCrew: true, isUntitled: false }];
  }
  const title = [headers[0], headers.find(isSubjectHeader)]
    .map((header) => segments[segments.indexOf(header) - 1])
    .find((segment) => segment?.tokens.some(isText) && !allHeaders.includes(segment));
  if (title && (getColumnKind(headers[0]) !== 'role' || !headers.some((header) => getColumnKind(header) === 'name'))) {
    return [createHeading(title)];
  }
  const isUnderHeading =
    current &&
    current.lastSegment === current.segment &&
    getVerticalDistance(current.segment, segments[0]) <= MAX_HEADER_DISTANCE;
  return headers.length === 0 || isUnderHeading ? [] : [createHeading(headers[0])];
}

function isKnownHeading({ tokens }) {
  const words = tokens.filter(isText);
  const namesGroup = words.some((token) => token.meaning.isNonCrew || (isCrewTerm(token) && !token.meaning.isRole));
  const namesJob = words.some(
    ({ meaning, text }, index) =>
      meaning.isRole || (meaning.isRoleWord && text !== 'and' && !(index === 0 && meaning.isNonCrew)),
  );
  const startsKnown = words[0]?.type === 'term';
  return (
    namesGroup &&
    !namesJob &&
    startsKnown &&
    countUnknownWords(words) <= MAX_UNKNOWN_WORD_COUNT &&
    words.length <= MAX_HEADING_WORD_COUNT
  );
}

/** Under "GRIP & ELECTRIC", a lone "Grip" is an unfilled job. */
function matchesStyle(segment, current) {
  return (
    !current || isUpperCase(segment.text) || !CAPITALISED_WORD_PATTERN.test(current.segment.text) || current.isUntitled
  );
}

/** A heading outside the vocabulary ends the one before it. It is set like that one, or ends in a word such as "Team". */
function isUnknownHeading(segment, current) {
  const { tokens, height } = segment;
  const isSetAlike =
    isAligned(segment, current.segment) && Math.abs(height - current.segment.height) <= MAX_SIZE_DIFFERENCE * height;
  const isPlainText = tokens.every((token) => token.type !== 'contact' && !token.meaning.isRole);
  return (
    isPlainText && matchesStyle(segment, current) && (isSetAlike || tokens[tokens.length - 1].meaning.isHeadingSuffix)
  );
}

function createHeading(segment, call = null) {
  const meanings = segment.tokens.map(({ meaning }) => meaning);
  const departments = listDepartments(segment.tokens);
  const namesOtherGroup = ({ isOtherCrew, relatedDepartment }) =>
    isOtherCrew || (relatedDepartment && !departments.includes(relatedDepartment));
  // "CAST & CREW", "TALENT GLAM" and "ARTIST GLAM" list crew. "CAMERA RENTALS" does not.
  const includesCrew =
    segment.tokens.some(({ text }) => text === 'crew') ||
    (departments.length > 0 &&
      meanings.some(({ column, isRoleWord, isNonCrew }) => column === 'cast' || (isRoleWord && isNonCrew)));
  const isNonCrew = meanings.some((meaning) => meaning.isNonCrew) && !includesCrew;
  return {
    segment,
    lastSegment: segment,
    call,
    departments,
    isNonCrew,
    isShared: departments.length > 1 || meanings.some(namesOtherGroup),
    isUntitled: !isNonCrew && meanings.every(({ column }) => column && column !== 'remark'),
  };
}
