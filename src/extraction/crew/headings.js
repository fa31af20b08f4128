import { maxBy } from 'es-toolkit';

import { getCentre, getVerticalDistance, isAligned } from '../neighbours';
import { countUnknownWords, isText, isUpperCase } from '../tokens';
import { getColumnKind, isTableColumn, OUTSIDE_COLUMN_KINDS } from './columns';
import { isCrewTerm, listDepartments } from './roles';

/** In ems: a heading ends at a gap of this size below its last line. */
const MAX_LINE_GAP = 9;

const MAX_SIZE_DIFFERENCE = 0.18;
/** In ems: a header this close under a heading belongs to it. */
const MAX_HEADER_DISTANCE = 3.5;
const MAX_UNKNOWN_WORD_COUNT = 1;
const MAX_HEADING_WORD_COUNT = 5;
/** More tables than this do not stand side by side. */
const MAX_OPEN_HEADING_COUNT = 24;

/**
 * Sets `line.heading` to the department heading above each line in its own table:
 * `{ departments, isShared, isOutside, call }`. `isOutside` marks cast, clients and vendors.
 */
export function assignHeadings(lines) {
  const headings = [];
  for (const line of lines) {
    const last = line.call && !line.isTimeFirst ? line.call : line.pieces[line.pieces.length - 1];
    const heading = last && findHeadingAbove(headings, line.leftEdge, last);
    const newHeadings = readHeadings(line, heading);
    if (newHeadings.length > 0) {
      headings.unshift(...newHeadings);
      headings.length = Math.min(headings.length, MAX_OPEN_HEADING_COUNT);
      line.ownHeading = newHeadings[0];
    } else if (heading) {
      line.heading = heading;
      heading.lastPiece = last;
    }
  }
  continueAcrossTables(lines);
}

/** Where tables side by side are one list in two columns, the rows above the second's first heading continue the first. */
function continueAcrossTables(lines) {
  const linesByColumn = new Map();
  for (const line of lines.filter(({ column }) => isTableColumn(column) && !column.isOutside)) {
    const table = linesByColumn.get(line.column) ?? [];
    table.push(line);
    linesByColumn.set(line.column, table);
  }
  const tables = [...linesByColumn.values()].slice(0, MAX_OPEN_HEADING_COUNT);
  for (const table of tables) {
    const { call } = table[0];
    const isBeside = ([first]) =>
      first.call.left < call.left && getVerticalDistance(first.call, call) <= MAX_HEADER_DISTANCE;
    const previous = maxBy(tables.filter(isBeside), ([first]) => first.call.left);
    const headedIndex = table.findIndex(({ heading }) => heading && !heading.isUntitled);
    if (previous && table[headedIndex]?.heading.departments.length > 0) {
      table.slice(0, headedIndex).forEach((line) => (line.heading = previous[previous.length - 1].heading));
    }
  }
}

function findHeadingAbove(headings, leftEdge, piece) {
  const heading = headings.find(
    (candidate) =>
      candidate.piece.row !== piece.row && getCentre(candidate.piece) > leftEdge && candidate.piece.left < piece.right,
  );
  return heading && getVerticalDistance(heading.lastPiece, piece) <= MAX_LINE_GAP ? heading : null;
}

function readHeadings(line, current) {
  if (line.headers.length > 0) {
    return readHeaderHeadings(line, current);
  }
  const pieces = line.pieces.filter(({ tokens }) => tokens.some((token) => token.type !== 'number'));
  if (pieces[1] === line.rolePiece && isKnownHeading(pieces[0]) && listDepartments(pieces[0].tokens).length > 0) {
    // The table has a department column.
    return [createHeading(pieces[0])];
  }
  if (line.call) {
    return pieces.length === 1 && isTimedHeading(pieces[0], line, current) ? [createHeading(pieces[0], line.call)] : [];
  }
  if (pieces.length > 0 && pieces.every(isKnownHeading)) {
    return pieces.filter((piece) => matchesStyle(piece, current)).map((piece) => createHeading(piece));
  }
  return pieces.length === 1 && current && isUnknownHeading(pieces[0], current) ? [createHeading(pieces[0])] : [];
}

/** "CAMERA (7:30 AM)". In a table of vendors, "Camera" beside a time is a delivery. */
function isTimedHeading(piece, { call, isTimeFirst }, current) {
  if (isTimeFirst) {
    return false;
  }
  if (isKnownHeading(piece)) {
    return piece.cell === call.cell || (matchesStyle(piece, current) && !current?.isOutside);
  }
  return Boolean(current?.call) && piece.cell === call.cell && isUnknownHeading(piece, current);
}

/** In "CAMERA | NAME | CALL" the first column names the department. "TITLE | NAME | CALL" keeps a heading just above. */
function readHeaderHeadings({ pieces, headers: allHeaders }, current) {
  const headers = allHeaders.filter((header) => getColumnKind(header) !== 'other');
  const outsideHeader = headers.find((header) => OUTSIDE_COLUMN_KINDS.includes(getColumnKind(header)));
  if (outsideHeader) {
    return [{ ...createHeading(outsideHeader), isOutside: true, isUntitled: false }];
  }
  const title = pieces[pieces.indexOf(headers[0]) - 1];
  if (title?.tokens.some(isText) && !allHeaders.includes(title) && getColumnKind(headers[0]) !== 'role') {
    return [createHeading(title)];
  }
  const isUnderHeading =
    current &&
    current.lastPiece === current.piece &&
    getVerticalDistance(current.piece, pieces[0]) <= MAX_HEADER_DISTANCE;
  return headers.length === 0 || isUnderHeading ? [] : [createHeading(headers[0])];
}

function isKnownHeading({ tokens }) {
  const words = tokens.filter(isText);
  const namesGroup = words.some((token) => token.meaning.isOutside || (isCrewTerm(token) && !token.meaning.isRole));
  const namesJob = words.some(({ meaning, text }) => meaning.isRole || (meaning.isRoleWord && text !== 'and'));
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
function matchesStyle(piece, current) {
  return !current || isUpperCase(piece.text) || !isUpperCase(current.piece.text) || current.isUntitled;
}

/** A heading outside the vocabulary ends the one before it. It is set like that one, or ends in a word such as "Team". */
function isUnknownHeading(piece, current) {
  const { tokens, height } = piece;
  const isSetAlike =
    isAligned(piece, current.piece) && Math.abs(height - current.piece.height) <= MAX_SIZE_DIFFERENCE * height;
  const isPlainText = tokens.every((token) => token.type !== 'contact' && !token.meaning.isRole);
  return (
    isPlainText && matchesStyle(piece, current) && (isSetAlike || tokens[tokens.length - 1].meaning.isHeadingSuffix)
  );
}

function createHeading(piece, call = null) {
  const meanings = piece.tokens.map(({ meaning }) => meaning);
  const departments = listDepartments(piece.tokens);
  const namesOtherGroup = ({ isOtherCrew, relatedDepartment }) =>
    isOtherCrew || (relatedDepartment && !departments.includes(relatedDepartment));
  // "CAST & CREW" and "TALENT GLAM" list crew. "CAMERA RENTALS" does not.
  const includesCrew =
    piece.tokens.some(({ text }) => text === 'crew') ||
    (departments.length > 0 && meanings.some(({ column }) => column === 'cast'));
  const isOutside = meanings.some((meaning) => meaning.isOutside) && !includesCrew;
  return {
    piece,
    lastPiece: piece,
    call,
    departments,
    isOutside,
    isShared: departments.length > 1 || meanings.some(namesOtherGroup),
    isUntitled: !isOutside && meanings.every(({ column }) => column),
  };
}
