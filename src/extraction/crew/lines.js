import { getCentre } from '../neighbours';
import { hasLabel, isText, isTime } from '../tokens';
import { createColumn, findColumn, findHeaderPieces, isTableColumn, isTableEdge, updateColumns } from './columns';
import { splitIntoPieces } from './pieces';
import { findRolePiece, isCrewTerm } from './roles';

/**
 * Splits each row into lines: a line is a row of one table, or one item of a list. It has the text `pieces`, the
 * `rolePiece` among them, its `call` piece and that piece's `column` (or null), and `leftEdge`, where its table starts.
 */
export function splitIntoLines(rows) {
  const hasTime = rows.some(({ cells }) => cells.some(({ tokens }) => tokens.some(isTime)));
  let columns = [];
  return (hasTime ? rows : []).flatMap((row) => {
    const pieces = splitIntoPieces(row);
    const headers = findHeaderPieces(pieces);
    columns = updateColumns(columns, pieces, headers);
    const lines = splitRow(pieces, columns).map((line) => completeLine(line, columns, headers));
    lines.filter(({ call, isInline }) => call && !isInline).forEach((line) => addToColumn(line, columns));
    return lines;
  });
}

/** Returns the call tokens that stand in crew and cast tables. */
export function listTableTimes(lines) {
  return new Set(lines.filter(({ column }) => isTableColumn(column) && !column.isLeading).map(({ call }) => call.call));
}

function completeLine({ pieces, call = null, isInline = false, isTimeFirst = false }, columns, headers) {
  const first = pieces[0] ?? call;
  const edges = columns.filter((column) => isTableEdge(column) && getCentre(column) < first.left);
  return {
    pieces,
    call,
    isInline,
    isTimeFirst,
    headers: pieces.filter((piece) => headers.includes(piece)),
    rolePiece: findRolePiece(pieces),
    column: null,
    leftEdge: Math.max(...edges.map(getCentre)),
    heading: null,
  };
}

function addToColumn(line, columns) {
  line.column = findColumn(columns, line.call);
  if (!line.column) {
    line.column = createColumn(line.call);
    columns.push(line.column);
  }
  const isLabelled = line.pieces.some(({ tokens }) => hasLabel(tokens, 'unitCall', 'otherTime', 'wrap'));
  if (line.rolePiece && !line.isTimeFirst && !isLabelled) {
    line.column.roleCount += 1;
  }
}

function splitRow(pieces, columns) {
  return splitAtTableEdges(pieces, columns).flatMap((group) => {
    const isInline = isInlineList(group[0].cell, pieces, columns);
    const lines = startsWithTime(group, columns) ? pairWithFollowingText(group) : pairWithPrecedingText(group, columns);
    return lines.map((line) => ({ ...line, isInline }));
  });
}

/** A cell such as "HMU 0545, Camera 0630" is complete in itself, unless it is a table's cells run together. */
function isInlineList(cell, pieces, columns) {
  if (cell.tokens.length === 1 || !cell.tokens.some(isCrewTerm)) {
    return false;
  }
  const cellPieces = pieces.filter((piece) => piece.cell === cell);
  return cellPieces.length > 1 && !cellPieces.some((piece) => piece.call && isTableColumn(findColumn(columns, piece)));
}

function splitAtTableEdges(pieces, columns) {
  const edges = columns.filter(isTableEdge);
  const inlineFlags = pieces.map(({ cell }) => isInlineList(cell, pieces, columns));
  const groups = [];
  pieces.forEach((piece, index) => {
    const previous = pieces[index - 1];
    const isInEdge = (candidate, edge) => candidate.call && findColumn(columns, candidate) === edge;
    const passesEdge = (edge) =>
      !isInEdge(piece, edge) &&
      (isInEdge(previous, edge) || (previous.left < getCentre(edge) && piece.left > getCentre(edge)));
    const leavesList = previous && previous.cell !== piece.cell && (inlineFlags[index] || inlineFlags[index - 1]);
    if (!previous || leavesList || (!inlineFlags[index] && edges.some(passesEdge))) {
      groups.push([piece]);
    } else {
      groups[groups.length - 1].push(piece);
    }
  });
  return groups;
}

function isListLabel({ tokens }) {
  return tokens.every(({ meaning }) => meaning.label === 'preCall');
}

/** A timeline, or a list such as "Pre-calls: 0545 HMU, 0630 Camera". */
function startsWithTime(group, columns) {
  const first = group.find((piece) => piece.call || (piece.tokens.some(isText) && !isListLabel(piece)));
  const column = first?.call && findColumn(columns, first);
  return Boolean(first?.call) && (isTableColumn(column) ? column.isLeading : !group[group.length - 1].call);
}

function pairWithFollowingText(group) {
  const lines = [];
  for (const piece of group) {
    const line = lines[lines.length - 1];
    if (piece.call && line?.pieces.length !== 0) {
      lines.push({ pieces: [], call: piece, isTimeFirst: true });
    } else if (!piece.call) {
      line?.pieces.push(piece);
    }
  }
  return lines;
}

/** Of several calls in a row ("TBD 7:00 19:00"), the line takes the one under a call heading, or else the first time. */
function pairWithPrecedingText(group, columns) {
  const getPriority = (piece) => {
    const kind = findColumn(columns, piece)?.kind;
    return (kind === 'call' ? 2 : 0) - (kind === 'other' ? 2 : 0) + (isTime(piece.call) ? 1 : 0);
  };
  const lines = [];
  let line = null;
  for (const piece of group) {
    const isPlaceholder = line?.call && !isTime(line.call.call) && !piece.tokens.some(isText);
    if (!line || (line.call && !piece.call && !isPlaceholder)) {
      line = { pieces: [], call: null };
      lines.push(line);
    }
    if (!piece.call) {
      line.pieces.push(piece);
    } else if (!line.call || getPriority(piece) > getPriority(line.call)) {
      line.call = piece;
    }
  }
  return lines;
}
