import { takeWhile } from 'es-toolkit';

import { getOverlap } from '../neighbours';
import { isText } from '../tokens';

const MAX_HEADER_WORD_COUNT = 3;

/** A table with one of these columns does not list crew. */
export const NON_CREW_COLUMN_KINDS = ['cast', 'vendor', 'scene'];
const SUBJECT_KINDS = ['role', 'name', ...NON_CREW_COLUMN_KINDS];
const TIME_KINDS = ['call', 'other'];
const CAST_PREPARATION_DEPARTMENTS = ['Make-up', 'Costume'];

/** Returns a key of the vocabulary's `crewColumns` for a segment that could be a column heading, or null. */
export function getColumnKind({ tokens }) {
  const first = tokens[0];
  if (!first?.meaning.column || tokens.length > MAX_HEADER_WORD_COUNT || tokens.some(({ type }) => type !== 'term')) {
    return null;
  }
  // "CAST / CREW" heads a list that includes crew.
  return tokens[tokens.length - 1].text === 'crew' ? 'role' : first.meaning.column;
}

export function isSubjectHeader(segment) {
  return SUBJECT_KINDS.includes(getColumnKind(segment));
}

/** True for a department that a cast table gives each actor a time with. */
export function isCastPreparationTerm({ meaning }) {
  return CAST_PREPARATION_DEPARTMENTS.includes(meaning.departments?.[0]);
}

function isTimeHeader(segment) {
  return TIME_KINDS.includes(getColumnKind(segment));
}

/**
 * Returns the crew and cast tables that a row's `segments` head, left to right. A table has its `headers`, the
 * `timeHeaders` and `callHeaders` among them, and the `trailingHeaders` that follow its last call column.
 */
export function findHeaderTables(segments, openColumns) {
  if (!segments.some(getColumnKind)) {
    return [];
  }
  return splitAtCalls(segments)
    .filter(isHeaderRun)
    .flatMap((headers) => splitIntoTables(headers, segments, openColumns))
    .map((table) => describeTable(table, segments));
}

/** Returns the possible headers between one call and the next. "Name: | Sam" and "Call | 7:00" are labels with values. */
function splitAtCalls(segments) {
  const kinds = segments.map(getColumnKind);
  const runs = [[]];
  segments.forEach((segment, index) => {
    const hasValue = segments[index + 1]?.isCall
      ? segment.text.endsWith(':') || segment.cell === segments[index + 1].cell || !kinds[index - 1]
      : segment.text.endsWith(':') && !kinds[index - 1] && !kinds[index + 1];
    if (segment.isCall) {
      runs.push([]);
    } else if (kinds[index] && !hasValue) {
      runs[runs.length - 1].push(segment);
    }
  });
  return runs;
}

function isHeaderRun(headers) {
  const kinds = new Set(headers.map(getColumnKind).filter((kind) => kind !== 'remark'));
  return kinds.size > 1 && (kinds.has('contact') || headers.some(isSubjectHeader));
}

function splitIntoTables(headers, segments, openColumns) {
  const tables = [];
  for (const header of headers) {
    const table = tables[tables.length - 1];
    const index = segments.indexOf(header);
    const [previous, next] = [segments[index - 1], segments[index + 1]];
    // In "LOCATION | NAME | CALL" the first cell is the table's title.
    if (getColumnKind(header) === 'remark' && (!table || (next && getColumnKind(next) === 'name'))) {
      continue;
    }
    if (table && continuesTable(table, header, previous)) {
      table.headers.push(header);
    } else {
      const hasTitle = previous && !previous.isCall && !headers.includes(previous) && previous.tokens.some(isText);
      const repeatsLeadingColumn = openColumns.some((column) => column.isLeading && getOverlap(column, header) > 0);
      tables.push({
        headers: [header],
        isLeading: getColumnKind(header) === 'call' && (!hasTitle || repeatsLeadingColumn),
      });
    }
  }
  return tables;
}

function continuesTable({ headers, isLeading }, header, previousSegment) {
  const kind = getColumnKind(header);
  const kinds = headers.map(getColumnKind);
  const isAdjacent = headers.includes(previousSegment);
  if (isLeading || !headers.some(isTimeHeader)) {
    const isRepeated = kinds.includes(kind) && (kind === 'name' || (kind === 'call' && headers.some(isSubjectHeader)));
    return !isRepeated && !(isSubjectHeader(header) && kinds.includes('contact'));
  }
  if (isSubjectHeader(header)) {
    return isAdjacent && kind === 'name' && !kinds.includes('name') && !kinds.includes('contact');
  }
  return isAdjacent || kind === 'other';
}

function describeTable({ headers, isLeading }, segments) {
  const kinds = headers.map(getColumnKind);
  const timeHeaders = headers.filter(isTimeHeader);
  const callHeaders = listCallHeaders(timeHeaders);
  const following =
    callHeaders.length > 0 ? segments.slice(segments.indexOf(callHeaders[callHeaders.length - 1]) + 1) : [];
  const isOwnHeader = (segment) => headers.includes(segment);
  const trailingHeaders = isLeading ? following.filter(isOwnHeader) : takeWhile(following, isOwnHeader);
  const startsWithCall = isLeading && trailingHeaders.length > 0;
  const betweenTimes = segments.slice(
    segments.indexOf(timeHeaders[0]),
    segments.indexOf(timeHeaders[timeHeaders.length - 1]),
  );
  return {
    headers,
    timeHeaders,
    callHeaders,
    trailingHeaders,
    isLeading: startsWithCall,
    listsPeople: kinds.some((kind) => kind === 'name' || NON_CREW_COLUMN_KINDS.includes(kind)),
    // A table that starts with its times is a running order, unless it lists people by name.
    isNonCrew:
      (startsWithCall && !kinds.includes('name')) ||
      kinds.some((kind) => NON_CREW_COLUMN_KINDS.includes(kind)) ||
      betweenTimes.some(({ tokens }) => isCastPreparationTerm(tokens[0])),
  };
}

/** "ON SET" holds the calls of a table that has no call column. */
function listCallHeaders(timeHeaders) {
  const callHeaders = timeHeaders.filter((header) => getColumnKind(header) === 'call');
  return callHeaders.length > 0 ? callHeaders : timeHeaders.filter(({ tokens }) => tokens[0].meaning.isOnSetColumn);
}
