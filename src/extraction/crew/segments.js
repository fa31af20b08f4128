import { getOverlap } from '../neighbours';
import { findTimes, isWorkingDay } from '../times';
import { isTime } from '../tokens';
import { isCrewTerm } from './roles';
import { getColumnKind } from './tableHeaders';

/** Far above any real row. It bounds the cost of splitting a row into lines. */
const MAX_ROW_SEGMENT_COUNT = 60;
const QUARTER_HOUR_MINUTES = 15;

/** "700", "830" */
const BARE_TIME_PATTERN = /^([1-9])([0-5]\d)$/;

/** True for a time, "O/C", "N/C" or "TBC". */
export function isCallToken(token) {
  return isTime(token) || Boolean(token.meaning.callStatus);
}

export function hasContact({ tokens }) {
  return tokens.some(({ type }) => type === 'contact');
}

export function isContactOnly({ tokens }) {
  return tokens.every(({ type }) => type === 'contact');
}

/** "1015 Mill Road" is an address, and "4A" among other words is a scene. "730A" and "7A @ Stage" are calls. */
function isCallAt({ text, tokens }, index) {
  const token = tokens[index];
  const isShortCall =
    token.value?.hasMeridiem &&
    token.value.minutes % QUARTER_HOUR_MINUTES === 0 &&
    token.end - token.start > '12a'.length;
  if (!isTime(token) || !token.value.isAmbiguous || token.value.isPadded || isShortCall) {
    return isCallToken(token);
  }
  const next = tokens[index + 1];
  return !next || next.type === 'term' || isTime(next) || text.slice(token.end, next.start).includes('@');
}

/**
 * Splits a row's cells at their calls (a time, "O/C", "N/C" or "TBC"), because the cells of a narrow table run together.
 * A segment has a cell's geometry, estimated from character offsets, and `token` is its call token or null.
 */
export function splitIntoSegments({ cells }) {
  const segments = [];
  cells.forEach((cell, cellIndex) => {
    let start = 0;
    const addSegment = (end, token = null) => {
      if (end > start) {
        segments.push(createSegment(cell, start, end, token));
        start = end;
      }
    };
    if (endsHeaderRun(cell, cells[cellIndex - 1])) {
      addSegment(1);
    }
    cell.tokens.forEach((token, index) => {
      if (isCallAt(cell, index)) {
        addSegment(index);
        addSegment(index + 1, token);
      }
    });
    if (!isCallRemark(cell, start)) {
      addSegment(cell.tokens.length);
    }
  });
  return segments.slice(0, MAX_ROW_SEGMENT_COUNT);
}

/** A table's last heading can run into the next table's first cell: "NAME | CALL VENDORS". */
function endsHeaderRun({ text, tokens }, previousCell) {
  const first = tokens[0];
  const next = tokens[1];
  if (
    !next ||
    !['call', 'other', 'remark'].includes(first.meaning.column) ||
    text.slice(first.end, next.start) !== ' '
  ) {
    return false;
  }
  return !next.meaning.isFiller && Boolean(previousCell && getColumnKind(previousCell));
}

/** Returns the whole of `cell` as a segment. `token` is its call, if it has one. */
export function createCellSegment(cell, token = null) {
  return createSegment(cell, 0, cell.tokens.length, token);
}

/** Returns the call segment for a number such as "730" under a call heading, or null. Elsewhere it is a count. */
export function readBareTime(segment, columns) {
  const match = segment.tokens[0].type === 'number' && BARE_TIME_PATTERN.exec(segment.cell.text);
  if (!match || !columns.some((column) => column.kind === 'call' && getOverlap(column, segment) > 0)) {
    return null;
  }
  const [{ value }] = findTimes(`${match[1]}:${match[2]}`);
  return createCellSegment(segment.cell, { ...segment.tokens[0], type: 'time', value });
}

/** A short range, such as "1400 - 1415", is a slot in a running order. */
export function isTimeSlot({ token }) {
  return isTime(token) && token.value.rangeEnd !== null && !isWorkingDay(token.value);
}

/** True when the tokens from `start` qualify the call before them: "7:00 @ base", "7:00 per Gaffer", "7:00 (Stage 2)". */
function isCallRemark({ text, tokens }, start) {
  const first = tokens[start];
  if (start === 0 || !first) {
    return false;
  }
  const separator = text.slice(tokens[start - 1].end, first.start);
  const isQualifier = separator !== ' ' || first.meaning.isFiller;
  return first.meaning.isReference || separator.includes('@') || (isQualifier && !tokens.slice(start).some(isCrewTerm));
}

function createSegment(cell, startIndex, endIndex, token) {
  const isWholeCell = endIndex - startIndex === cell.tokens.length;
  const start = startIndex === 0 ? 0 : cell.tokens[startIndex].start;
  const end = cell.tokens[endIndex]?.start ?? cell.text.length;
  const characterWidth = (cell.right - cell.left) / cell.text.length;
  return {
    cell,
    token,
    isCall: token !== null,
    column: null,
    row: cell.row,
    tokens: isWholeCell ? cell.tokens : cell.tokens.slice(startIndex, endIndex),
    text: isWholeCell ? cell.text : cell.text.slice(start, token ? token.end : end).trim(),
    left: cell.left + start * characterWidth,
    right: cell.left + end * characterWidth,
    middle: cell.middle,
    height: cell.height,
  };
}
