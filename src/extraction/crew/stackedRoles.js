import { minBy } from 'es-toolkit';

import { getVerticalDistance, isAligned } from '../neighbours';
import { countUnknownWords, isText, isUpperCase, tokenizeCell } from '../tokens';
import { isOnlyCrewWords } from './roles';
import { createCellSegment } from './segments';
import { NEXT_LINE_ROW_RADIUS } from './stackedLines';

/** In ems. */
const MAX_NEXT_LINE_DISTANCE = 1.7;

/**
 * Looks for the job of `line` on the text line above or below it. Returns that `segment`, and the `segments` and `roleSegment`
 * that `line` has with it, or null.
 */
export function findStackedRole(line, segmentsByRow) {
  const textSegments = line.segments.filter(({ tokens }) => tokens.some(isText));
  if (
    textSegments.length === 0 ||
    textSegments.some(({ tokens }) => tokens.some(({ meaning }) => meaning.isRole) && isOnlyCrewWords(tokens))
  ) {
    return null;
  }
  return (
    findWrappedRole(line, textSegments[0], segmentsByRow) ??
    findRoleByName(line, textSegments[textSegments.length - 1], segmentsByRow)
  );
}

/** "Production" above "Designer". A department's name below a job is the next heading. */
function findWrappedRole({ segments, call }, ownSegment, segmentsByRow) {
  const [above, below] = findAdjacentSegments(ownSegment, call, segmentsByRow);
  const candidates = [
    { segment: above, roleSegment: above && joinRole(above, ownSegment) },
    { segment: below, roleSegment: below && !below.tokens[0].meaning.isDepartmentName && joinRole(ownSegment, below) },
  ];
  const match = candidates.find(({ roleSegment }) => roleSegment);
  return match
    ? { ...match, segments: segments.map((segment) => (segment === ownSegment ? match.roleSegment : segment)) }
    : null;
}

/** Returns the two segments as one, if the name of a job runs from `upper` into `lower`. */
function joinRole(upper, lower) {
  const text = `${upper.text} ${lower.text}`;
  const tokens = tokenizeCell({ text });
  const isWrapped = tokens.some(
    ({ meaning, start, end }) => meaning.isRole && start < upper.text.length && end > upper.text.length,
  );
  return isWrapped && createCellSegment({ ...lower.cell, left: lower.left, right: lower.right, text, tokens });
}

/** The job nearer to the name wins, then the one above. A department's name is a job only under a name that starts its line. */
function findRoleByName({ segments, call }, name, segmentsByRow) {
  if (countUnknownWords(name.tokens) === 0 || segments.some(({ tokens }) => isOnlyCrewWords(tokens))) {
    return null;
  }
  const [above, below] = findAdjacentSegments(name, call, segmentsByRow);
  const isJob = (segment) =>
    segment.tokens.some(({ meaning }) => meaning.isRole || meaning.relatedDepartment) ||
    (segment === below && segments[0] === name && !isUpperCase(segment.text));
  const roles = [above, below].filter((segment) => segment && isOnlyCrewWords(segment.cell.tokens) && isJob(segment));
  const segment = minBy(roles, ({ middle }) => Math.round(Math.abs(middle - name.middle)));
  return segment ? { segment, roleSegment: segment, segments: [...segments, segment] } : null;
}

/** Returns the segments above and below `segment` that line up with it and have nothing beside them up to `call`. */
function findAdjacentSegments(segment, call, segmentsByRow) {
  const { index } = call.row;
  const isAdjacent = (other) =>
    other.right > segment.left &&
    other.left < call.right &&
    getVerticalDistance(segment, other) <= MAX_NEXT_LINE_DISTANCE;
  return [
    segmentsByRow.slice(Math.max(0, index - NEXT_LINE_ROW_RADIUS), index),
    segmentsByRow.slice(index + 1, index + 1 + NEXT_LINE_ROW_RADIUS),
  ].map((rowSegments) => {
    const adjacent = rowSegments.flatMap((segments) => segments.filter(isAdjacent));
    return adjacent.length === 1 && isAligned(adjacent[0], segment) ? adjacent[0] : null;
  });
}
