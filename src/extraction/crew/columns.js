import { getCentre, getOverlap } from '../neighbours';

/** In ems: a centred heading and a right-aligned time need not overlap. */
const COLUMN_SLACK = 1;
/** In ems: text that reaches this far past both sides of a column's centre belongs to something else. */
const MIN_CROSSING_REACH = 5;
/** A column without a header is a crew table's once this many of its lines have named a job. */
const MIN_ROLE_COUNT = 2;

/**
 * A column of calls. It marks the right edge of its table, which separates tables that stand side by side.
 * `kind` is `call` or `other` ("OUT", "PICK UP") under a header, and null without one.
 */
export function createColumn({ left, right }, kind = null) {
  return { left, right, kind, roleCount: 0, isLeading: false, isCast: false, hasRoleColumn: false };
}

export function isTableColumn(column) {
  return Boolean(column) && (column.kind !== null || column.roleCount >= MIN_ROLE_COUNT);
}

export function isTableEdge(column) {
  return !column.isLeading && (column.kind === 'call' || column.roleCount > 0);
}

export function findColumn(columns, piece) {
  let best = null;
  for (const column of columns) {
    if (getOverlap(column, piece) > (best ? getOverlap(best, piece) : -COLUMN_SLACK * piece.height)) {
      best = column;
    }
  }
  return best;
}

/** Returns `role`, `name`, `contact`, `call`, `other` or `cast` for a piece that is a column heading. */
export function getColumnKind({ tokens, text }) {
  const kind = tokens[0].meaning.column;
  return kind && !text.endsWith(':') && tokens.every(({ type }) => type === 'term') && tokens.length <= 3 ? kind : null;
}

/** Returns the pieces of a row that head the columns of a crew or cast table. */
export function findHeaderPieces(pieces) {
  const headers = pieces.filter((piece, index) => getColumnKind(piece) && !pieces[index + 1]?.call);
  const kinds = new Set(headers.map(getColumnKind));
  const namesPeople = ['role', 'name', 'contact', 'cast'].some((kind) => kinds.has(kind));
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
  const reach = isTableEdge(column) || column.kind ? MIN_CROSSING_REACH * piece.height : 0;
  return !piece.call && piece.left < centre - reach && piece.right > centre + reach;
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
      const [isCast, hasRoleColumn] = [ownKinds.includes('cast'), ownKinds.includes('role')];
      columns.push({ ...createColumn(header, kinds[index]), isLeading, isCast, hasRoleColumn });
    } else {
      tableKinds = isTimeKind(kinds[index - 1]) ? [kinds[index]] : [...tableKinds, kinds[index]];
    }
  });
  return columns;
}
