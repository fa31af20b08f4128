import { minBy } from 'es-toolkit';

import { getVerticalDistance } from '../neighbours';
import { findRoleSegment, isOnlyCrewWords } from './roles';

/** In ems. Rows of a table are further apart than this, so such text is part of the call's own row. */
const MAX_INTERLEAVED_DISTANCE = 0.95;
const MAX_CENTRED_CALL_DISTANCE = 1.15;

const MAX_EDGE_OFFSET = 3;
/** A time in much larger type is the general call in a box of its own. */
const MAX_CALL_SIZE_RATIO = 2;
export const NEXT_LINE_ROW_RADIUS = 3;
const LINE_SEARCH_RADIUS = 10;

/**
 * Joins the lines of a tall table row, such as a name above its role with the call between them.
 * Returns the lines that remain.
 */
export function joinStackedLines(lines) {
  return lines.filter((line, index) => {
    if (line.call || line.headers.length > 0) {
      return true;
    }
    const [segment] = line.segments;
    const nearby = lines.slice(Math.max(0, index - LINE_SEARCH_RADIUS), index + LINE_SEARCH_RADIUS);
    const owner = minBy(
      nearby.filter((other) => other.column && isPartOfLine(line, other)),
      ({ call }) => getVerticalDistance(call, segment) + (call.left - segment.left) / segment.height,
    );
    if (owner) {
      owner.segments = [...(owner.isTimeFirst ? [] : owner.segments), ...line.segments];
      owner.isTimeFirst = false;
      owner.roleSegment = findRoleSegment(owner.segments);
    }
    return !owner;
  });
}

function isPartOfLine({ segments, roleSegment, leftEdge }, owner) {
  const [segment] = segments;
  const { call } = owner;
  const isInTable =
    Math.abs(owner.leftEdge - leftEdge) <= MAX_EDGE_OFFSET * segment.height || owner.leftEdge === leftEdge;
  const hasOwnText =
    (owner.isTimeFirst && owner.segments.length > 0) || (roleSegment && owner.roleSegment?.row === call.row);
  const isCallAlone = owner.segments.every(({ row }) => row !== call.row);
  return (
    isInTable &&
    !hasOwnText &&
    segments[segments.length - 1].left < call.left &&
    isInterleaved(call, segment, isCallAlone)
  );
}

/** True when a job is printed half a line above or below the call of `line`, in the same table. */
export function hasInterleavedRole({ call, leftEdge }, segmentsByRow) {
  const isBeside = (segment) =>
    segment.left > leftEdge && segment.left < call.left && isInterleaved(call, segment, true);
  return segmentsByRow
    .slice(Math.max(0, call.row.index - NEXT_LINE_ROW_RADIUS), call.row.index + NEXT_LINE_ROW_RADIUS + 1)
    .some((segments) =>
      segments.some((segment) => segment.row !== call.row && isBeside(segment) && isOnlyCrewWords(segment.tokens)),
    );
}

export function isSameTypeSize(call, segment) {
  return call.height <= segment.height * MAX_CALL_SIZE_RATIO;
}

/** A call with nothing beside it is centred between the lines of its row. */
function isInterleaved(call, segment, isCallAlone) {
  const maxDistance = isCallAlone ? MAX_CENTRED_CALL_DISTANCE : MAX_INTERLEAVED_DISTANCE;
  return isSameTypeSize(call, segment) && getVerticalDistance(call, segment) <= maxDistance;
}
