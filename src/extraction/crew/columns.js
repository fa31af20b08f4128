import { getCentre, getOverlap } from '../neighbours';

/** In ems. A centred heading and a right-aligned time need not overlap, so a column's first call has more slack. */
const COLUMN_SLACK = 1;
const FIRST_CALL_SLACK = 3;
/** In ems: text that reaches this far past both sides of a column's centre belongs to something else. */
const MIN_CROSSING_REACH = 5;
/** A column without a header is a crew table's once this many of its lines have named a job. */
const MIN_ROLE_COUNT = 2;
const MAX_HEADER_WORD_COUNT = 3;
const MAX_OPEN_COLUMN_COUNT = 30;

/** A table with one of these columns does not list crew. */
export const OUTSIDE_COLUMN_KINDS = ['cast', 'vendor', 'scene'];

/**
 * A column of calls. It marks the right edge of its table, which separates tables that stand side by side.
 * `kind` is `call` or `other` ("OUT", "PICK UP") under a header, and null without one.
 */
function createColumn({ left, right }, kind = null) {
  return { left, right, kind, callCount: 0, roleCount: 0, isLeading: false, isOutside: false };
}

export function isTableColumn(column) {
  return Boolean(column) && (column.kind !== null || column.roleCount >= MIN_ROLE_COUNT);
}

/** A table that starts with its times is a running order, unless it lists crew by name. */
export function isCrewColumn(column) {
  return isTableColumn(column) && !(column.isLeading && column.isOutside);
}

export function isTableEdge(column) {
  return !column.isLeading && (column.kind === 'call' || column.roleCount > 0);
}

export function findColumn(columns, piece) {
  let best = null;
  for (const column of columns) {
    const overlap = getOverlap(column, piece);
    const slack = column.callCount === 0 ? FIRST_CALL_SLACK : COLUMN_SLACK;
    if (overlap > -slack * piece.height && (!best || overlap > getOverlap(best, piece))) {
      best = column;
    }
  }
  return best;
}

/** Returns the column of `call`, which is added to `columns` if it is new. Its first call widens a header's column. */
export function addCall(columns, call) {
  const column = findColumn(columns, call) ?? createColumn(call);
  if (column.callCount === 0) {
    column.left = Math.min(column.left, call.left);
    column.right = Math.max(column.right, call.right);
  }
  if (!columns.includes(column)) {
    columns.unshift(column);
    columns.length = Math.min(columns.length, MAX_OPEN_COLUMN_COUNT);
  }
  column.callCount += 1;
  return column;
}

/** Returns a key of the vocabulary's `crewColumns` for a piece that is a column heading. */
export function getColumnKind({ tokens, text }) {
  // "CAST / CREW" heads a list that includes crew.
  const [first, last] = [tokens[0], tokens[tokens.length - 1]];
  const kind = first.meaning.column && (last.meaning.isHeadingSuffix ? 'role' : first.meaning.column);
  return kind &&
    !text.endsWith(':') &&
    tokens.every(({ type }) => type === 'term') &&
    tokens.length <= MAX_HEADER_WORD_COUNT
    ? kind
    : null;
}

/** Returns the pieces of a row that head the columns of a crew or cast table. */
export function findHeaderPieces(pieces) {
  const headers = pieces.filter((piece, index) => getColumnKind(piece) && !pieces[index + 1]?.isCall);
  const kinds = new Set(headers.map(getColumnKind));
  const namesPeople = ['role', 'name', 'contact', ...OUTSIDE_COLUMN_KINDS].some((kind) => kinds.has(kind));
  return namesPeople && kinds.size > 1 ? headers : [];
}

/** Returns the columns that are open below a row. A header replaces those under it, and text across one ends it. */
export function updateColumns(columns, pieces, headers) {
  const remaining = columns.filter((column) => !pieces.some((piece) => crossesColumn(piece, column)));
  if (headers.length === 0) {
    return remaining;
  }
  const span = { left: headers[0].left, right: headers[headers.length - 1].right };
  return [...remaining.filter((column) => getOverlap(column, span) < 0), ...createHeaderColumns(headers)];
}

function crossesColumn(piece, column) {
  const centre = getCentre(column);
  const reach = isTableColumn(column) ? MIN_CROSSING_REACH * piece.height : 0;
  return (
    !piece.isCall && !piece.tokens[0].meaning.isReference && piece.left < centre - reach && piece.right > centre + reach
  );
}

function createHeaderColumns(headers) {
  const kinds = headers.map(getColumnKind);
  const isTimeKind = (kind) => kind === 'call' || kind === 'other';
  const isLeading = kinds[0] === 'call' && kinds[kinds.length - 1] !== 'call';
  const columns = [];
  let tableKinds = [];
  headers.forEach((header, index) => {
    if (isTimeKind(kinds[index])) {
      const ownKinds = isLeading ? kinds : tableKinds;
      const isOutside =
        (isLeading && !kinds.includes('name')) || ownKinds.some((kind) => OUTSIDE_COLUMN_KINDS.includes(kind));
      columns.push({ ...createColumn(header, kinds[index]), isLeading, isOutside });
    } else {
      tableKinds = isTimeKind(kinds[index - 1]) ? [kinds[index]] : [...tableKinds, kinds[index]];
    }
  });
  return columns;
}
