import { minBy } from 'es-toolkit';

import { getVerticalDistance, isAligned } from '../neighbours';
import { countUnknownWords, isText, isUpperCase } from '../tokens';
import { findRolePiece, isOnlyCrewWords } from './roles';

/** In ems. Rows of a table are further apart than this, so such text is part of the call's own row. */
const MAX_INTERLEAVED_DISTANCE = 0.95;
const MAX_NEXT_LINE_DISTANCE = 1.7;

const MAX_EDGE_OFFSET = 3;
/** A time in much larger type is the general call in a box of its own. */
const MAX_CALL_SIZE_RATIO = 2;
const NEXT_LINE_ROW_REACH = 3;
const LINE_SEARCH_REACH = 10;

/**
 * Joins the lines of a tall table row, such as a name above its role with the call between them.
 * Returns the lines that remain.
 */
export function joinStackedLines(lines) {
  return lines.filter((line, index) => {
    if (line.call || line.headers.length > 0) {
      return true;
    }
    const [piece] = line.pieces;
    const nearby = lines.slice(Math.max(0, index - LINE_SEARCH_REACH), index + LINE_SEARCH_REACH);
    const owner = minBy(
      nearby.filter((other) => other.column && belongsTo(line, other)),
      ({ call }) => getVerticalDistance(call, piece) + (call.left - piece.left) / piece.height,
    );
    if (owner) {
      owner.pieces = [...(owner.isTimeFirst ? [] : owner.pieces), ...line.pieces];
      owner.isTimeFirst = false;
      owner.rolePiece = findRolePiece(owner.pieces);
    }
    return !owner;
  });
}

function belongsTo({ pieces, rolePiece, leftEdge }, owner) {
  const [piece] = pieces;
  const { call } = owner;
  const isInTable =
    Math.abs(owner.leftEdge - leftEdge) <= MAX_EDGE_OFFSET * piece.height || owner.leftEdge === leftEdge;
  const hasOwnText = (owner.isTimeFirst && owner.pieces.length > 0) || (rolePiece && owner.rolePiece?.row === call.row);
  return isInTable && !hasOwnText && pieces[pieces.length - 1].left < call.left && isInterleaved(call, piece);
}

/** True when a job is printed half a line above or below the call of `line`, in the same table. */
export function hasInterleavedRole({ call, leftEdge }, piecesByRow) {
  const isBeside = (piece) => piece.left > leftEdge && piece.left < call.left && isInterleaved(call, piece);
  return piecesByRow
    .slice(Math.max(0, call.row.index - NEXT_LINE_ROW_REACH), call.row.index + NEXT_LINE_ROW_REACH + 1)
    .some((pieces) =>
      pieces.some((piece) => piece.row !== call.row && isBeside(piece) && isOnlyCrewWords(piece.tokens)),
    );
}

function isInterleaved(call, piece) {
  return (
    call.height <= piece.height * MAX_CALL_SIZE_RATIO && getVerticalDistance(call, piece) <= MAX_INTERLEAVED_DISTANCE
  );
}

/** Returns the piece that is a job directly under the name in `line`, with nothing else beside it in its table. */
export function findRoleBelowName({ pieces, call }, piecesByRow) {
  const name = pieces.filter(({ tokens }) => tokens.some(isText)).pop();
  if (!name || countUnknownWords(name.tokens) === 0 || pieces.some(({ tokens }) => isOnlyCrewWords(tokens))) {
    return null;
  }
  const below = piecesByRow
    .slice(call.row.index + 1, call.row.index + 1 + NEXT_LINE_ROW_REACH)
    .flat()
    .filter(
      (piece) =>
        getVerticalDistance(name, piece) <= MAX_NEXT_LINE_DISTANCE &&
        piece.right > name.left &&
        piece.left < call.right,
    );
  const [role] = below;
  if (below.length !== 1 || !isAligned(role, name) || !isOnlyCrewWords(role.cell.tokens)) {
    return null;
  }
  const isHeading =
    isUpperCase(role.text) && role.tokens.every(({ meaning }) => !meaning.isRole && !meaning.relatedDepartment);
  return isHeading ? null : role;
}
