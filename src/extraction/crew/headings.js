import { maxBy } from 'es-toolkit';

import { getCentre, getVerticalDistance } from '../neighbours';
import { isTableColumn } from './columns';
import { MAX_HEADER_DISTANCE, readHeadings } from './readHeadings';
import { isCrewJob, listDepartments } from './roles';

/** In ems: a heading ends at a gap of this size below its last line. */
const MAX_LINE_GAP = 9;

/** More tables than this do not stand side by side. */
const MAX_OPEN_HEADING_COUNT = 24;
const MIN_CREW_LIST_DEPARTMENT_COUNT = 3;

/**
 * Sets `line.heading` to the department heading above each line in its own table:
 * `{ departments, isShared, isNonCrew, call }`. `isNonCrew` marks cast, clients and vendors.
 */
export function assignHeadings(lines) {
  const headings = [];
  for (const line of lines) {
    const last = line.call && !line.isTimeFirst ? line.call : line.segments[line.segments.length - 1];
    const heading = last && findHeadingAbove(headings, line, last);
    const newHeadings = readHeadings(line, heading);
    if (newHeadings.length > 0) {
      headings.unshift(...newHeadings);
      headings.length = Math.min(headings.length, MAX_OPEN_HEADING_COUNT);
      line.ownHeading = newHeadings[0];
    } else if (heading) {
      line.heading = heading;
      heading.lastSegment = last;
    }
  }
  continueAcrossTables(lines);
  detachCrewLists(lines);
}

/** Jobs of several departments under "CLIENT" or "TALENT" show that a crew list began without a heading of its own. */
function detachCrewLists(lines) {
  const headedLines = lines.filter(
    ({ heading, call, column }) => call && heading?.departments.length === 0 && !column?.isNonCrew,
  );
  for (const group of groupByIdentity(headedLines, ({ heading }) => heading)) {
    const jobLines = group.filter(({ roleSegment }) => isCrewJob(roleSegment));
    if (
      listDepartments(jobLines.flatMap(({ roleSegment }) => roleSegment.tokens)).length >=
      MIN_CREW_LIST_DEPARTMENT_COUNT
    ) {
      group.slice(group.indexOf(jobLines[0])).forEach((line) => (line.heading = null));
    }
  }
}

/** Groups `items` by a key that is an object. */
function groupByIdentity(items, getKey) {
  const groups = new Map(items.map((item) => [getKey(item), []]));
  items.forEach((item) => groups.get(getKey(item)).push(item));
  return [...groups.values()];
}

/** Where tables side by side are one list in two columns, the rows above the second's first heading continue the first. */
function continueAcrossTables(lines) {
  const tableLines = lines.filter(({ column }) => isTableColumn(column) && !column.isNonCrew);
  const tables = groupByIdentity(tableLines, ({ column }) => column).slice(0, MAX_OPEN_HEADING_COUNT);
  for (const table of tables) {
    const { call } = table[0];
    const isBeside = ([first]) =>
      first.call.left < call.left && getVerticalDistance(first.call, call) <= MAX_HEADER_DISTANCE;
    const previous = maxBy(tables.filter(isBeside), ([first]) => first.call.left);
    const headedIndex = table.findIndex(({ heading }) => heading && !heading.isUntitled);
    if (previous && table[headedIndex]?.heading.departments.length > 0) {
      const { heading } = previous[previous.length - 1];
      // The rows could also be under a heading that is not in the vocabulary.
      const continued = heading && { ...heading, isShared: true };
      table.slice(0, headedIndex).forEach((line) => (line.heading = continued));
    }
  }
}

function findHeadingAbove(headings, { leftEdge, column, headers }, segment) {
  // A table's last column can touch the next table's heading.
  const isLastColumn = segment.isCall || headers.length > 0;
  const rightEdge = column?.tableRight ?? (isLastColumn ? getCentre(segment) : segment.right);
  const heading = headings.find(
    (candidate) =>
      candidate.segment.row !== segment.row &&
      getCentre(candidate.segment) > leftEdge &&
      candidate.segment.left < rightEdge,
  );
  return heading && getVerticalDistance(heading.lastSegment, segment) <= MAX_LINE_GAP ? heading : null;
}
