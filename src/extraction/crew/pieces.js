import { isWorkingDay } from '../times';
import { isTime } from '../tokens';
import { isCrewTerm } from './roles';

/** Far above any real row. It bounds the cost of splitting a row into lines. */
const MAX_ROW_PIECE_COUNT = 60;

/** "1015 Mill Road" is an address, and "4A" among other words is a scene. */
function isCallToken(tokens, index) {
  const token = tokens[index];
  if (!isTime(token)) {
    return Boolean(token.meaning.callStatus);
  }
  const next = tokens[index + 1];
  return !token.value.isLoose || !next || next.type === 'term' || isTime(next) || token.value.isPadded;
}

/**
 * Splits a row's cells at their calls (a time, "O/C", "N/C" or "TBC"), because the cells of a narrow table run together.
 * A piece has a cell's geometry, estimated from character offsets, and `token` is its call token or null.
 */
export function splitIntoPieces(row) {
  const pieces = [];
  for (const cell of row.cells) {
    let start = 0;
    cell.tokens.forEach((token, index) => {
      if (isCallToken(cell.tokens, index)) {
        if (index > start) {
          pieces.push(createPiece(cell, start, index, null));
        }
        pieces.push(createPiece(cell, index, index + 1, token));
        start = index + 1;
      }
    });
    if (start < cell.tokens.length && (start === 0 || !isRemark(cell, start))) {
      pieces.push(createPiece(cell, start, cell.tokens.length, null));
    }
  }
  return pieces.slice(0, MAX_ROW_PIECE_COUNT);
}

/** A short range, such as "1400 - 1415", is a slot in a running order. */
export function isTimeSlot({ token }) {
  return isTime(token) && token.value.rangeEnd !== null && !isWorkingDay(token.value);
}

/** The words after a call either qualify it ("7:00 @ base") or name the crew of a timeline or of the next table. */
function isRemark({ text, tokens }, start) {
  const rest = tokens.slice(start);
  return (
    !rest.some(isCrewTerm) ||
    rest[0].meaning.isReference ||
    text.slice(tokens[start - 1].end, rest[0].start).includes('@')
  );
}

function createPiece(cell, startIndex, endIndex, token) {
  const isWholeCell = endIndex - startIndex === cell.tokens.length;
  const start = startIndex === 0 ? 0 : cell.tokens[startIndex].start;
  const end = cell.tokens[endIndex]?.start ?? cell.text.length;
  const characterWidth = (cell.right - cell.left) / cell.text.length;
  return {
    cell,
    token,
    isCall: token !== null,
    row: cell.row,
    tokens: isWholeCell ? cell.tokens : cell.tokens.slice(startIndex, endIndex),
    text: isWholeCell ? cell.text : cell.text.slice(start, token ? token.end : end).trim(),
    left: cell.left + start * characterWidth,
    right: cell.left + end * characterWidth,
    middle: cell.middle,
    height: cell.height,
  };
}
