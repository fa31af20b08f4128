import { getOverlap } from '../neighbours';
import { isCastPreparation, isCrewCall } from './callLines';
import { isTableColumn } from './columns';
import { createEntry } from './createEntry';
import { markGuesses } from './guesses';
import { assignHeadings } from './headings';
import { findRelativeCalls } from './relativeCalls';
import { isOnlyCrewWords } from './roles';
import { joinStackedLines } from './stackedLines';

/** A heading and its time. */
const MAX_TIMED_HEADING_CELL_COUNT = 2;

/** Returns an entry (see createEntry) for each line, card and relative pre-call of a page that gives someone a call. */
export function findCrewEntries(rows, { lines: allLines, cards, labelledTimes }) {
  const lines = joinStackedLines(allLines);
  assignHeadings(lines);
  const cardLines = selectCards(cards, lines, labelledTimes);
  const takenTimes = new Set([...labelledTimes, ...cardLines.map(({ call }) => call.token)]);
  const callLines = lines.filter(
    (line, index) =>
      line.call && !takenTimes.has(line.call.token) && isCrewCall(line) && !isCastPreparation(line, lines[index - 1]),
  );
  return [
    ...markGuesses(createRecords(callLines)),
    ...lines.filter(inheritsHeadingCall).map(createInheritedEntry),
    ...[...cardLines, ...findRelativeCalls(rows)].map((line) => createEntry(line)),
  ];
}

/** A contact card owns its time. Any other stack yields to a label, a table's row and a cast table's "MAKE-UP" column. */
function selectCards(cards, lines, labelledTimes) {
  const isTaken = ({ call, column, roleSegment }) =>
    call && (isTableColumn(column) || roleSegment || column?.isRunningOrder);
  const takenTimes = new Set([...labelledTimes, ...lines.filter(isTaken).map(({ call }) => call.token)]);
  const headerRowIndexes = new Set(lines.flatMap(({ headers }) => headers.map(({ row }) => row.index)));
  const isNearHeader = ({ index }) => [index - 1, index, index + 1].some((rowIndex) => headerRowIndexes.has(rowIndex));
  return cards.filter(
    ({ isContactCard, call, roleSegment }) =>
      isContactCard || (!takenTimes.has(call.token) && !isNearHeader(roleSegment.row)),
  );
}

/** Returns `{ line, entry, roleRight }` for each line. A line's department can follow from the one above it in its table. */
function createRecords(lines) {
  const latestByColumn = new Map();
  return lines.map((line) => {
    const latest = line.column && latestByColumn.get(line.column);
    const previous = latest?.line.heading === line.heading && latest.entry.basis !== 'related' ? latest : null;
    const record = createRecord(line, previous);
    latestByColumn.set(line.column, record);
    return record;
  });
}

/** A blank in the role column repeats the job above it. */
function createRecord(line, previous) {
  const entry = createEntry(line, previous?.entry.departments);
  const repeatsRole =
    !line.roleSegment && entry.departments.length === 0 && line.segments[0].left > previous?.roleRight;
  return repeatsRole
    ? { line, entry: { ...entry, departments: previous.entry.departments }, roleRight: previous.roleRight }
    : { line, entry, roleRight: line.roleSegment?.right };
}

/** "VIDEO (7:30 AM)" above a list of jobs and names without times. */
function inheritsHeadingCall({ call, heading, roleSegment, segments }) {
  if (call || !heading?.call || heading.isNonCrew || segments.length === 1 || roleSegment !== segments[0]) {
    return false;
  }
  const standsAlone = heading.segment.row.cells.length <= MAX_TIMED_HEADING_CELL_COUNT;
  return standsAlone && isOnlyCrewWords(roleSegment.tokens) && getOverlap(heading.segment, roleSegment) > 0;
}

function createInheritedEntry(line) {
  const entry = createEntry({ ...line, call: line.heading.call });
  const { departments, headingDepartments } = entry;
  const isUnderOtherDepartment =
    headingDepartments.length > 0 && !departments.some((department) => headingDepartments.includes(department));
  return { ...entry, isInTable: false, basis: isUnderOtherDepartment ? 'guess' : entry.basis };
}
