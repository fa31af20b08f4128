import { getVerticalDistance } from '../neighbours';
import { countUnknownWords, hasLabel, isInProperName } from '../tokens';
import { addCall, assignColumns, getTableEdge, isInTable, isTableEdge, updateColumns } from './columns';
import { findRoleSegment, isMostlyCrewWords, isOnlyCrewWords } from './roles';
import { hasContact, isTimeSlot, readBareTime, splitIntoSegments } from './segments';
import { splitRow } from './splitRow';
import { hasInterleavedRole, isSameTypeSize } from './stackedLines';
import { findStackedRole } from './stackedRoles';
import { findHeaderTables } from './tableHeaders';

const MAX_HEADING_ROW_CELL_COUNT = 3;
/** In ems. */
const MAX_TABLE_ROW_SPACING = 2.5;

/**
 * Splits each row into `lines`. A line is a row of one table, or one item of a list. It has the text `segments`, the
 * `roleSegment` among them, its `call` segment and that segment's `column` (or null), and `leftEdge`, where its table starts.
 * `tableCalls` are the call segments that stand in crew and cast tables.
 */
export function splitIntoLines(rows) {
  const segmentsByRow = rows.some(({ hasTime }) => hasTime)
    ? rows.map((row) => (mayListCrew(row) ? splitIntoSegments(row) : []))
    : [];
  const lines = [];
  const calls = [];
  let columns = [];
  for (const printedSegments of segmentsByRow) {
    if (printedSegments.length === 0) {
      continue;
    }
    const tables = findHeaderTables(printedSegments, columns);
    columns = updateColumns(columns, printedSegments, tables);
    const segments = printedSegments.map((segment) => readBareTime(segment, columns) ?? segment);
    const rowCalls = segments.filter(({ isCall }) => isCall);
    assignColumns(rowCalls, columns);
    const headers = tables.flatMap((table) => table.headers);
    const edges = columns.filter(isTableEdge);
    const rowLines = splitRow(segments, edges).map((line) => completeLine(line, edges, headers));
    for (const line of rowLines.filter(({ call, isInline }) => call && !isInline)) {
      takeStackedRole(line, segmentsByRow);
      addToColumn(line, columns, segmentsByRow);
    }
    calls.push(...rowCalls);
    lines.push(...rowLines);
  }
  return { lines, tableCalls: calls.filter((call) => isInTable(call) && !isHeaderBox(call.column)) };
}

/** "CLIENT | CONTACT | CALL TIME" is a row of boxes if no time directly follows the first, which is then the unit call. */
function isHeaderBox({ calls: [first, second], kind, listsPeople }) {
  return kind === 'call' && !listsPeople && (!second || getVerticalDistance(first, second) > MAX_TABLE_ROW_SPACING);
}

/** A row of a few unknown words can be a heading or a name. */
function mayListCrew({ hasTime, hasCrewWord, isScene, cells }) {
  return hasTime || (!isScene && (hasCrewWord || cells.length <= MAX_HEADING_ROW_CELL_COUNT));
}

function completeLine({ segments, call, isInline, isTimeFirst = false }, edges, headers) {
  return {
    segments,
    call,
    isInline,
    isTimeFirst,
    headers: segments.filter((segment) => headers.includes(segment)),
    roleSegment: findRoleSegment(segments),
    column: null,
    leftEdge: findLeftEdge(segments[0] ?? call, call?.column, edges),
    heading: null,
    ownHeading: null,
  };
}

/** Returns the nearest edge of another table to the left of `segment`, or -Infinity. */
function findLeftEdge(segment, ownColumn, edges) {
  return edges.reduce((leftEdge, column) => {
    const edge = getTableEdge(column);
    return column !== ownColumn && edge < segment.left && edge > leftEdge ? edge : leftEdge;
  }, -Infinity);
}

/** Moves a role, or the other line of a wrapped role, from the row above or below to `line`. */
function takeStackedRole(line, segmentsByRow) {
  const match = !line.isTimeFirst && findStackedRole(line, segmentsByRow);
  if (match) {
    const { index } = match.segment.row;
    segmentsByRow[index] = segmentsByRow[index].filter((segment) => segment !== match.segment);
    line.segments = match.segments;
    line.roleSegment = match.roleSegment;
  }
}

/** "TBC" can stand for a name, so it neither starts a column nor shows that one holds calls. */
function addToColumn(line, columns, segmentsByRow) {
  if (line.call.token.meaning.callStatus !== 'TBC') {
    addCall(columns, line.call);
    classifyColumn(line.call.column, line, segmentsByRow);
  }
  line.column = line.call.column;
}

/** Records what `line` shows about its `column`: whether it lists people or is a running order. */
function classifyColumn(column, line, segmentsByRow) {
  const { call, segments, isTimeFirst } = line;
  const tokens = [...segments, call.cell].flatMap((segment) =>
    segment.tokens.filter((token, index, all) => !isInProperName(token, index, all)),
  );
  if (hasLabel(tokens, 'otherTime', 'wrap', 'cameraWrap', 'scene')) {
    column.isRunningOrder ||= isTimeFirst;
    return;
  }
  column.isLeading ||= isTimeFirst && column.kind === null && column.personCount === 0 && isJobAndName(segments);
  const isCall = isTimeFirst === column.isLeading && !isTimeSlot(call) && !hasLabel(tokens, 'unitCall');
  if (isCall && namesPerson(line, segmentsByRow)) {
    column.personCount += 1;
    column.listsPeople ||= line.roleSegment !== null && segments.length > 1;
    column.firstTableRowIndex = Math.min(column.firstTableRowIndex, call.row.index);
  }
}

function isJobAndName([job, name]) {
  return (
    Boolean(name) &&
    isOnlyCrewWords(job.tokens) &&
    !job.tokens[0].meaning.isDepartmentName &&
    countUnknownWords(name.tokens) > 1
  );
}

function namesPerson(line, segmentsByRow) {
  const { segments, roleSegment, call } = line;
  if (segments.length === 0) {
    return hasInterleavedRole(line, segmentsByRow);
  }
  const isPerson = (roleSegment !== null && isMostlyCrewWords(roleSegment.tokens)) || segments.some(hasContact);
  return isPerson && isSameTypeSize(call, roleSegment ?? segments[0]);
}
