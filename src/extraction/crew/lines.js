import { getCentre } from '../neighbours';
import { hasLabel, isText, isTime } from '../tokens';
import {
  addCall,
  findColumn,
  findHeaderPieces,
  isCrewColumn,
  isTableColumn,
  isTableEdge,
  updateColumns,
} from './columns';
import { isTimeSlot, splitIntoPieces } from './pieces';
import { findRolePiece, isCrewTerm } from './roles';
import { findRoleBelowName, hasInterleavedRole } from './stackedLines';

const MAX_HEADING_ROW_CELL_COUNT = 3;

/**
 * Splits each row into `lines`. A line is a row of one table, or one item of a list. It has the text `pieces`, the
 * `rolePiece` among them, its `call` piece and that piece's `column` (or null), and `leftEdge`, where its table starts.
 * `tableTimes` holds the call tokens that stand in crew and cast tables.
 */
export function splitIntoLines(rows) {
  const piecesByRow = rows.some(({ hasTime }) => hasTime)
    ? rows.map((row) => (mayListCrew(row) ? splitIntoPieces(row) : []))
    : [];
  const lines = [];
  const columnsByToken = new Map();
  let columns = [];
  for (const pieces of piecesByRow) {
    if (pieces.length === 0) {
      continue;
    }
    const headers = findHeaderPieces(pieces);
    columns = updateColumns(columns, pieces, headers);
    const rowLines = splitRow(pieces, columns).map((line) => completeLine(line, columns, headers));
    for (const line of rowLines.filter(({ call, isInline }) => call && !isInline)) {
      takeRoleBelowName(line, piecesByRow);
      addToColumn(line, columns, piecesByRow);
    }
    for (const piece of pieces.filter(({ isCall }) => isCall)) {
      columnsByToken.set(piece.token, findColumn(columns, piece));
    }
    lines.push(...rowLines);
  }
  const tableEntries = [...columnsByToken].filter(([, column]) => isCrewColumn(column));
  return { lines, tableTimes: new Set(tableEntries.map(([token]) => token)) };
}

/** A row of a few unknown words can be a heading or a name. */
function mayListCrew({ hasTime, hasCrewWord, isScene, cells }) {
  return hasTime || (!isScene && (hasCrewWord || cells.length <= MAX_HEADING_ROW_CELL_COUNT));
}

function completeLine({ pieces, call = null, isInline = false, isTimeFirst = false }, columns, headers) {
  const first = pieces[0] ?? call;
  const ownColumn = call && findColumn(columns, call);
  const edges = columns.filter(
    (column) => isTableEdge(column) && column !== ownColumn && getCentre(column) < first.left,
  );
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
    ownHeading: null,
  };
}

/** Moves a role that is printed under the person's name from its own row to `line`. */
function takeRoleBelowName(line, piecesByRow) {
  const rolePiece = !line.isTimeFirst && findRoleBelowName(line, piecesByRow);
  if (rolePiece) {
    piecesByRow[rolePiece.row.index] = piecesByRow[rolePiece.row.index].filter((piece) => piece !== rolePiece);
    line.pieces.push(rolePiece);
    line.rolePiece = rolePiece;
  }
}

/** "TBC" can stand for a name, so it neither starts a column nor shows that one holds calls. */
function addToColumn(line, columns, piecesByRow) {
  const isPlaceholder = line.call.token.meaning.callStatus === 'TBC';
  line.column = isPlaceholder ? findColumn(columns, line.call) : addCall(columns, line.call);
  const isLabelled = line.pieces.some(({ tokens }) => hasLabel(tokens, 'unitCall', 'otherTime', 'wrap', 'scene'));
  const hasRole = line.rolePiece || (line.pieces.length === 0 && hasInterleavedRole(line, piecesByRow));
  const isRoleLine = hasRole && !isLabelled && !isPlaceholder && !isTimeSlot(line.call);
  if (isRoleLine && line.isTimeFirst === line.column.isLeading) {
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
  return (
    cellPieces.length > 1 && !cellPieces.some((piece) => piece.isCall && isTableColumn(findColumn(columns, piece)))
  );
}

function splitAtTableEdges(pieces, columns) {
  const edges = columns.filter(isTableEdge);
  const inlineFlags = pieces.map(({ cell }) => isInlineList(cell, pieces, columns));
  const groups = [];
  pieces.forEach((piece, index) => {
    const previous = pieces[index - 1];
    const isInEdge = (candidate, edge) => candidate.isCall && findColumn(columns, candidate) === edge;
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

/** A timeline, or a list such as "Pre-calls: 0545 HMU, 0630 Camera". "0545, Camera 0630" continues the line above. */
function startsWithTime(group, columns) {
  const first = group.find((piece) => piece.isCall || (piece.tokens.some(isText) && !isListLabel(piece)));
  if (!first?.isCall || first.cell.text[first.token.end] === ',') {
    return false;
  }
  const column = findColumn(columns, first);
  return isTableColumn(column) ? column.isLeading : !group[group.length - 1].isCall;
}

function pairWithFollowingText(group) {
  const lines = [];
  for (const piece of group) {
    const line = lines[lines.length - 1];
    if (piece.isCall && line?.pieces.length !== 0) {
      lines.push({ pieces: [], call: piece, isTimeFirst: true });
    } else if (!piece.isCall) {
      line?.pieces.push(piece);
    }
  }
  return lines;
}

/** Of several calls in a row ("TBD 7:00 19:00"), the line takes the one under a call heading, or else the first time. */
function pairWithPrecedingText(group, columns) {
  const getPriority = (piece) => {
    const kind = findColumn(columns, piece)?.kind;
    return (kind === 'call' ? 2 : 0) - (kind === 'other' ? 2 : 0) + (isTime(piece.token) ? 1 : 0);
  };
  const lines = [];
  let line = null;
  for (const piece of group) {
    const isPlaceholder = line?.call && !isTime(line.call.token) && !piece.tokens.some(isCrewTerm);
    if (!line || (line.call && !piece.isCall && !isPlaceholder)) {
      line = { pieces: [], call: null };
      lines.push(line);
    }
    if (!piece.isCall) {
      line.pieces.push(piece);
    } else if (!line.call || getPriority(piece) > getPriority(line.call)) {
      line.call = piece;
    }
  }
  return lines;
}
