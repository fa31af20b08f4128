import { uniq } from 'es-toolkit';

import { getCentre, getVerticalDistance } from '../neighbours';
import { countUnknownWords, isText } from '../tokens';
import { getColumnKind } from './columns';
import { isCrewTerm } from './roles';

/** In ems: a heading ends at a gap of this size below its last line. */
const MAX_LINE_GAP = 9;
const MAX_ALIGNMENT_OFFSET = 0.6;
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
  if (line.call) {
    const isTimedHeading =
      pieces.length === 1 &&
      !line.isTimeFirst &&
      isKnownHeading(pieces[0]) &&
      (line.isInline || matchesStyle(pieces[0], current));
    return isTimedHeading && (line.isInline || !current?.isOutside) ? [createHeading(pieces[0], line.call)] : [];
  }
  if (pieces.length > 0 && pieces.every(isKnownHeading)) {
    return pieces.filter((piece) => matchesStyle(piece, current)).map((piece) => createHeading(piece));
  }
  return pieces.length === 1 && current && isUnknownHeading(pieces[0], current) ? [createHeading(pieces[0])] : [];
}

/** In "CAMERA | NAME | CALL" the first column names the department. "TITLE | NAME | CALL" keeps a heading just above. */
function readHeaderHeadings({ pieces, headers }, current) {
  const title = pieces[pieces.indexOf(headers[0]) - 1];
  const hasTitle = title?.tokens.some(isText) && !['role', 'cast'].includes(getColumnKind(headers[0]));
  const castHeader = headers.find((header) => getColumnKind(header) === 'cast');
  if (castHeader) {
    return [{ ...createHeading(castHeader), isOutside: true }];
  }
  const isUnderHeading = current && getVerticalDistance(current.piece, headers[0]) <= MAX_HEADER_DISTANCE;
  const isTrailingColumn = headers.every((header) => getColumnKind(header) === 'other');
  return !hasTitle && (isUnderHeading || isTrailingColumn) ? [] : [createHeading(hasTitle ? title : headers[0])];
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

function isUpperCase({ text }) {
  return Boolean(text) && text === text.toUpperCase();
}

/** Under "GRIP & ELECTRIC", a lone "Grip" is an unfilled job. */
function matchesStyle(piece, current) {
  return !current || isUpperCase(piece) || !isUpperCase(current.piece);
}

/** A heading outside the vocabulary is set like the one before it, and ends that one. */
function isUnknownHeading(piece, current) {
  const offset = Math.min(
    Math.abs(piece.left - current.piece.left),
    Math.abs(getCentre(piece) - getCentre(current.piece)),
  );
  const isPlainText = piece.tokens.every((token) => token.type !== 'contact' && !token.meaning.isRole);
  return isPlainText && matchesStyle(piece, current) && offset <= MAX_ALIGNMENT_OFFSET * piece.height;
}

function createHeading(piece, call = null) {
  const meanings = piece.tokens.map(({ meaning }) => meaning);
  const departments = uniq(meanings.flatMap((meaning) => meaning.departments ?? []));
  return {
    piece,
    lastPiece: piece,
    call,
    departments,
    isShared:
      departments.length > 1 ||
      meanings.some(
        (meaning) =>
          meaning.isOtherCrew || (meaning.relatedDepartment && !departments.includes(meaning.relatedDepartment)),
      ),
    isOutside: meanings.some((meaning) => meaning.isOutside) && !meanings.some((meaning) => meaning.column === 'role'),
  };
}
