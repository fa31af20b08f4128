import { takeWhile } from 'es-toolkit';

import { countUnknownWords, hasLabel, isText, isTime } from '../tokens';
import { isCrewTerm } from './roles';

const NOT_A_CALL_LABELS = ['wrap', 'cameraWrap', 'otherTime', 'radio'];

/** Wraps, meals, radio channels, scenes and vehicles name a department without being its call. */
export function describesOtherEvent({ segments, call, isInline, roleSegment }) {
  // A label among unknown words can be part of a name.
  const isLabel = (segment, index) =>
    hasOtherLabel(segment) &&
    (segment === roleSegment || countUnknownWords(segment.tokens) === 0 || (index === 0 && !roleSegment));
  const ownSegments = segments.slice(Math.max(0, segments.indexOf(roleSegment) - 1));
  const isScene = ownSegments.some(({ tokens }) => tokens[0].meaning.isSceneSetting && isText(tokens[1]));
  return isScene || ownSegments.some(isLabel) || (isInline && isListOfOtherTimes(call.cell)) || isVehicle(roleSegment);
}

/** In "DP: | Sam Reed | Doors open | 6:00", a list of contacts stands beside a list of other times. */
export function hasUnknownLabel({ segments, roleSegment, column, isTimeFirst }) {
  const following = segments.slice(segments.indexOf(roleSegment) + 1).filter(({ tokens }) => tokens.some(isText));
  const label = following[following.length - 1];
  if (!roleSegment || !label || column?.kind || isTimeFirst || label.tokens.some(({ meaning }) => meaning.isCallWord)) {
    return false;
  }
  const nameCellCount = roleSegment.text.endsWith(':') ? 1 : 0;
  return (
    segments[segments.length - 1] === label &&
    (label.text.endsWith(':') || (roleSegment.text.includes(':') && following.length > nameCellCount))
  );
}

/** "Camera call / Load in" is still a call. */
function hasOtherLabel({ tokens }) {
  const beforeCallWord = takeWhile(tokens, ({ meaning }) => !meaning.isCallWord);
  // "Sr. Producer" and "Dawn Green" are not the sunrise.
  const labels = beforeCallWord.filter(({ meaning }) => !meaning.isNameWord || tokens.length === 1);
  return hasLabel(labels, ...NOT_A_CALL_LABELS);
}

/** "Lunch: Camera 1300, Grip 1330" */
function isListOfOtherTimes({ tokens }) {
  return hasLabel(tokens.slice(0, 1), ...NOT_A_CALL_LABELS) && tokens.findIndex(isCrewTerm) < tokens.findIndex(isTime);
}

/** "Camera truck" is a vehicle. "Grip/Van" is a grip who drives one. */
function isVehicle(roleSegment) {
  const tokens = roleSegment?.tokens ?? [];
  return tokens.some(
    ({ meaning, end }, index) =>
      meaning.isDepartmentName && tokens[index + 1]?.meaning.label === 'vehicle' && roleSegment.cell.text[end] === ' ',
  );
}

/** A running order can continue the column of a crew table that starts with its calls. */
export function isInRunningOrder({ column, isTimeFirst, segments }) {
  return (
    Boolean(isTimeFirst && column?.isRunningOrder) && !(column.listsPeople && !column.isNonCrew && segments.length > 1)
  );
}

/** In a running order, "9:00 Hair & make-up" says what happens then, and not when the department is called. */
export function isActivity(line) {
  return isInRunningOrder(line) && !line.segments[0].tokens.some(({ meaning }) => meaning.isCallWord);
}
