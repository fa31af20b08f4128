import { dropWhile, takeRightWhile } from 'es-toolkit';

import { isText, isTime } from '../tokens';
import { getTableEdge, isRemarkSegment, isTableColumn } from './columns';
import { isCrewTerm, isOnlyCrewWords } from './roles';
import { hasContact, isContactOnly } from './segments';

/** Splits a row's `segments` at the `edges` of its tables, and pairs each call with its text as `{ segments, call }`. */
export function splitRow(segments, edges) {
  const listCells = findListCells(segments);
  return splitAtTableEdges(removeRemarks(segments, edges), edges, listCells)
    .map((group) => dropWhile(group, isContactOnly))
    .filter((group) => group.length > 0)
    .flatMap((group) => {
      const lines = startsWithTime(group) ? pairWithFollowingText(group) : pairWithPrecedingText(group);
      lines.forEach((line) => (line.isInline = listCells.has(group[0].cell)));
      return lines;
    });
}

/** A cell such as "HMU 0545, Camera 0630" is complete in itself, unless it is a table's cells run together. */
function findListCells(segments) {
  const calls = segments.filter(({ isCall }) => isCall);
  const isList = (cell) =>
    cell.tokens.some(isCrewTerm) &&
    segments.some((segment) => segment.cell === cell && !segment.isCall) &&
    !calls.some((call) => call.cell === cell && (isTableColumn(call.column) || endsPersonRow(call, segments)));
  return new Set(calls.map(({ cell }) => cell).filter(isList));
}

/** The first call in "Gaffer | Sam Reed | 7:00 AM Key Grip" is the gaffer's. */
function endsPersonRow(call, segments) {
  const { tokens } = call.cell;
  const before = takeRightWhile(segments.slice(0, segments.indexOf(call)), ({ isCall }) => !isCall);
  return (
    tokens[0] === call.token &&
    !tokens.some(({ meaning }) => meaning.isCallWord) &&
    before.length > 1 &&
    before.some((segment) => hasContact(segment) || isOnlyCrewWords(segment.tokens))
  );
}

/** A note after a person's call ("Collect camera van", "Leaves at 5pm") is neither their job nor their call. */
function removeRemarks(segments, edges) {
  return segments.filter((segment, index) => {
    const previous = segments[index - 1];
    const endsCallCell =
      !segment.isCall &&
      previous?.isCall &&
      previous.cell === segment.cell &&
      segments[index + 1]?.cell !== segment.cell;
    return endsCallCell ? startsNextItem(segment, previous, edges) : !isInRemarkColumn(segment, previous, edges);
  });
}

/** Words that follow a `call` in its cell count if they name crew, or if the cell runs over a table's edge. */
function startsNextItem({ tokens }, call, edges) {
  return edges.includes(call.column) || tokens.some((token) => isCrewTerm(token) || token.meaning.isNonCrew);
}

/** Text with nothing before it in its table is a centred heading. */
function isInRemarkColumn(segment, previous, edges) {
  if (segment.column?.kind || !edges.some((edge) => isRemarkSegment(segment, edge))) {
    return false;
  }
  return segment.isCall || (Boolean(previous) && !edges.some((edge) => isBetween(edge, previous, segment)));
}

function isBetween(edge, leftSegment, rightSegment) {
  return leftSegment.left < getTableEdge(edge) && rightSegment.left > getTableEdge(edge);
}

function splitAtTableEdges(segments, edges, listCells) {
  const groups = [];
  segments.forEach((segment, index) => {
    if (
      index === 0 ||
      startsTimelineItem(segments, index) ||
      startsGroup(segments[index - 1], segment, edges, listCells)
    ) {
      groups.push([]);
    }
    groups[groups.length - 1].push(segment);
  });
  return groups;
}

function startsTimelineItem(segments, index) {
  return (
    Boolean(segments[index].column?.isRunningOrder) &&
    !isTableColumn(segments[index].column) &&
    segments[index + 1]?.isCall === false &&
    !isContactOnly(segments[index - 1])
  );
}

function startsGroup(previous, segment, edges, listCells) {
  if (listCells.has(segment.cell) || listCells.has(previous.cell)) {
    return previous.cell !== segment.cell;
  }
  const passesEdge = (edge) =>
    segment.column !== edge &&
    ((previous.column === edge && edge.tableRight === null) || isBetween(edge, previous, segment));
  return (segment.column?.isLeading && !previous.column?.isLeading) || edges.some(passesEdge);
}

function isListLabel({ tokens }) {
  return tokens.every(({ meaning }) => meaning.label === 'preCall');
}

/** A timeline, or a list such as "Pre-calls: 0545 HMU, 0630 Camera". "0545, Camera 0630" continues the line above. */
function startsWithTime(group) {
  const first = group.find((segment) => segment.isCall || (segment.tokens.some(isText) && !isListLabel(segment)));
  if (!first?.isCall || first.cell.text[first.token.end] === ',') {
    return false;
  }
  return isTableColumn(first.column) ? first.column.isLeading : !group[group.length - 1].isCall;
}

function pairWithFollowingText(group) {
  const lines = [];
  for (const segment of group) {
    const line = lines[lines.length - 1];
    if (segment.isCall && line?.segments.length !== 0) {
      lines.push({ segments: [], call: segment, isTimeFirst: true });
    } else if (!segment.isCall) {
      line?.segments.push(segment);
    }
  }
  return lines;
}

/** Of several calls in a row ("TBD 7:00 19:00"), the line takes the one under a call heading, or else the first time. */
function pairWithPrecedingText(group) {
  const lines = [];
  let line = null;
  for (const segment of group) {
    if (!line || (!segment.isCall && !acceptsText(line, segment))) {
      line = { segments: [], call: null };
      lines.push(line);
    }
    if (!segment.isCall) {
      line.segments.push(segment);
    } else if (!line.call || getCallPriority(segment) > getCallPriority(line.call)) {
      line.call = segment;
    }
  }
  return lines;
}

/** Text after a call starts another line, unless the table's names follow its calls or "TBD" stands for a name. */
function acceptsText({ call }, segment) {
  return !call || call.column?.hasNameAfter || (!isTime(call.token) && !segment.tokens.some(isCrewTerm));
}

function getCallPriority({ column, token }) {
  return (column?.kind === 'call' ? 2 : 0) - (column?.kind === 'other' ? 2 : 0) + (isTime(token) ? 1 : 0);
}
