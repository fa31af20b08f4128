import { getCentre, getOverlap, getVerticalDistance } from '../neighbours';
import { isTime } from '../tokens';
import { isOnlyCrewWords } from './roles';
import { isCastPreparationTerm, isSubjectHeader } from './tableHeaders';

/** In ems. A centred heading and a right-aligned time need not overlap, so a column's first call has a larger tolerance. */
const COLUMN_TOLERANCE = 1;
const FIRST_CALL_TOLERANCE = 3;
/** In ems: text that reaches this far past both sides of a column's centre belongs to something else. */
const MIN_CROSSING_OVERHANG = 5;
/** In ems: a column of times that is not a table ends at a gap of this size. */
const MAX_LIST_GAP = 8;
/** A column without a header is a crew table's once this many of its lines have named a person or a job. */
const MIN_PERSON_COUNT = 2;
const MAX_OPEN_COLUMN_COUNT = 30;

/**
 * A column of calls, which separates tables that stand side by side. `kind` is `call` or `other` ("OUT", "PICK UP") under
 * a header, and null without one. `tableRight` is where its table ends, if other columns follow it.
 * `isLeading` means that the table's rows start with their call.
 */
function createColumn(segment, properties = {}) {
  return {
    left: segment.left,
    right: segment.right,
    kind: null,
    calls: [],
    personCount: 0,
    firstTableRowIndex: Infinity,
    tableLeft: segment.left,
    tableRight: null,
    listsPeople: false,
    hasNameAfter: false,
    isLastCall: false,
    isLeading: false,
    isNonCrew: false,
    isWrap: false,
    isRunningOrder: false,
    ...properties,
  };
}

export function isTableColumn(column) {
  return Boolean(column) && (column.kind !== null || column.personCount >= MIN_PERSON_COUNT);
}

/** A time above a table's first person is in a box of its own, though it lines up with the table's calls. */
export function isInTable({ column, row }) {
  return isTableColumn(column) && !(column.isLeading && column.isNonCrew) && row.index >= column.firstTableRowIndex;
}

export function isTableEdge(column) {
  return column.kind === null ? column.personCount > 0 && !column.isLeading : column.isLastCall;
}

/** Returns the x coordinate at which the table of `column` ends. */
export function getTableEdge(column) {
  return column.tableRight ?? getCentre(column);
}

/** Sets `column` on each of a row's `calls` that stands in one of `columns`. A column takes one call of a row. */
export function assignColumns(calls, columns) {
  const matches = calls.flatMap((call) =>
    columns
      .filter((column) => isInColumn(call, column))
      .map((column) => ({ call, column, score: scoreColumn(call, column) })),
  );
  for (const { call, column } of matches.sort((first, second) => second.score - first.score)) {
    if (!call.column && !calls.some((other) => other.column === column)) {
      call.column = column;
    }
  }
}

/** A call in a header's own row belongs to another table. */
function isInColumn(call, column) {
  const tolerance = column.calls.length === 0 ? FIRST_CALL_TOLERANCE : COLUMN_TOLERANCE;
  return getOverlap(column, call) > -tolerance * call.height && call.row.index !== column.firstTableRowIndex;
}

/** A right-aligned call can be nearer to the next column's heading, such as "OUT", than to its own. */
function scoreColumn(call, column) {
  const overlap = getOverlap(column, call) / call.height;
  return overlap < 0 && column.kind === 'other' ? overlap - FIRST_CALL_TOLERANCE : overlap;
}

/** Adds `call` to its column, which is added to `columns` if it is new. Its first call widens a header's column. */
export function addCall(columns, call) {
  if (!call.column) {
    call.column = createColumn(call);
    columns.unshift(call.column);
    columns.length = Math.min(columns.length, MAX_OPEN_COLUMN_COUNT);
  }
  const { column } = call;
  if (column.calls.length === 0) {
    column.left = Math.min(column.left, call.left);
    column.right = Math.max(column.right, call.right);
  }
  column.calls.push(call);
}

/** Returns the columns that are open below a row. A header replaces those under it, and text across one ends it. */
export function updateColumns(columns, segments, tables) {
  const spans = tables.map(({ headers }) => ({ left: headers[0].left, right: headers[headers.length - 1].right }));
  const remaining = columns.filter(
    (column) => !endsColumn(segments, column) && spans.every((span) => getOverlap(column, span) < 0),
  );
  for (const column of remaining.filter(({ tableRight }) => tableRight !== null)) {
    if (segments.some((segment) => isRemarkSegment(segment, column) && startsAnotherTable(segment, remaining))) {
      column.tableRight = null;
    }
  }
  return [...remaining, ...tables.flatMap(createHeaderColumns)];
}

/** True for a segment in the phone, e-mail or notes columns that follow `column`. */
export function isRemarkSegment(segment, column) {
  return (
    column.tableRight !== null &&
    !column.hasNameAfter &&
    segment.left > column.right &&
    segment.left < column.tableRight &&
    !runsIntoNextTable(segment)
  );
}

/** "Basecamp Key Grip" is a note and the next table's first cell. */
function runsIntoNextTable({ tokens }) {
  return tokens.length > 1 && tokens[tokens.length - 1].meaning.isRole === true && !isOnlyCrewWords(tokens);
}

/** "NOTES" can head a box beside the table, with another table below it. */
function startsAnotherTable(segment, columns) {
  const isLoneTime = isTime(segment.cell.tokens[0]) && !columns.some(({ kind }) => kind === 'other');
  const isNearColumn = columns.some(
    (column) => getOverlap(column, segment) > -FIRST_CALL_TOLERANCE * segment.height && column.calls.length === 0,
  );
  return (isLoneTime && !isNearColumn) || isOnlyCrewWords(segment.tokens) || isSubjectHeader(segment);
}

function endsColumn(segments, column) {
  if (isTableColumn(column)) {
    return (
      crossesColumn(segments, column, MIN_CROSSING_OVERHANG) || (column.isNonCrew && startsCrewList(segments, column))
    );
  }
  return (
    crossesColumn(segments, column, 0) ||
    getVerticalDistance(column.calls[column.calls.length - 1], segments[0]) > MAX_LIST_GAP
  );
}

function crossesColumn(segments, column, minOverhang) {
  const centre = getCentre(column);
  return segments.some(
    (segment) =>
      segment.left < centre - minOverhang * segment.height &&
      segment.right > centre + minOverhang * segment.height &&
      !segment.isCall &&
      !segment.tokens[0].meaning.isReference,
  );
}

/** A lone "CREW" or "CAMERA" ends the cast table above it. "MAKE-UP" can be part of that table's header. */
function startsCrewList(segments, column) {
  const inTable = segments.filter(
    ({ left, right, height }) => right > column.tableLeft - FIRST_CALL_TOLERANCE * height && left < column.right,
  );
  const [token, next] = inTable[0]?.tokens ?? [];
  const isHeading =
    token &&
    (token.text === 'crew' || (token.meaning.isDepartmentName && !isCastPreparationTerm(token))) &&
    next?.type !== 'word';
  return isHeading && inTable.slice(1).every(({ tokens }) => isOnlyCrewWords(tokens));
}

function createHeaderColumns({
  headers,
  listsPeople,
  timeHeaders,
  callHeaders,
  trailingHeaders,
  isLeading,
  isNonCrew,
}) {
  return timeHeaders.map((header) => {
    const isLastCall = header === callHeaders[callHeaders.length - 1];
    return createColumn(header, {
      kind: callHeaders.includes(header) ? 'call' : 'other',
      firstTableRowIndex: header.row.index,
      tableLeft: headers[0].left,
      listsPeople,
      tableRight: (isLastCall && trailingHeaders[trailingHeaders.length - 1]?.right) || null,
      hasNameAfter: isLeading || trailingHeaders.some(isSubjectHeader),
      isWrap: header.tokens[0].meaning.isWrapColumn === true,
      isLastCall,
      isLeading,
      isNonCrew,
    });
  });
}
