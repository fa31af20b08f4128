import { minBy } from 'es-toolkit';

import { getVerticalDistance } from '../neighbours';
import { findRolePiece, isOnlyCrewWords } from './roles';

/** In ems. Rows of a table are further apart than this, so such text is part of the call's own row. */
const MAX_INTERLEAVED_DISTANCE = 0.95;
const MAX_NEXT_LINE_DISTANCE = 1.8;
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

function belongsTo({ pieces, leftEdge }, owner) {
  const [piece] = pieces;
  const { call, column } = owner;
  if (
    owner.leftEdge !== leftEdge ||
    pieces[pieces.length - 1].left > call.left ||
    (owner.isTimeFirst && owner.pieces.length > 0)
  ) {
    return false;
  }
  const distance = getVerticalDistance(call, piece);
  if (distance <= MAX_INTERLEAVED_DISTANCE) {
    return (
      column.kind === 'call' || column.roleCount > 0 || owner.pieces.length > 0 || call.height <= piece.height * 1.2
    );
  }
  const isRoleUnderName =
    column.kind === 'call' && !column.hasRoleColumn && !owner.rolePiece && piece.middle > call.middle;
  const isAligned = owner.pieces.some(({ left }) => Math.abs(left - piece.left) < 1);
  return (
    isRoleUnderName &&
    isAligned &&
    distance <= MAX_NEXT_LINE_DISTANCE &&
    owner.pieces.length === 1 &&
    isOnlyCrewWords(piece.tokens)
  );
}
