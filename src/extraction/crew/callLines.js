import { takeWhile } from 'es-toolkit';

import { isRoundTime } from '../times';
import { countUnknownWords, hasLabel, isText, isTime } from '../tokens';
import { isCrewColumn } from './columns';
import { isTimeSlot } from './pieces';
import { isCrewTerm, isOnlyCrewWords } from './roles';

const NOT_A_CALL_LABELS = ['wrap', 'cameraWrap', 'otherTime', 'radio'];
/** Outside a table, a line with more unknown words than a person's name is a sentence. */
const MAX_NAME_WORD_COUNT = 3;

/** True when the time or status in `line` is a crew member's call. */
export function isCrewCall(line) {
  const { pieces, call, column } = line;
  const tokens = pieces.flatMap((piece) => piece.tokens);
  if (!tokens.some(isText) || column?.kind === 'other' || describesOtherEvent(line)) {
    return false;
  }
  if (isListedAsOutsider(line) && (column?.isOutside || !namesCrewJob(line))) {
    return false;
  }
  const hasCallWord = tokens.some(({ meaning, text }) => meaning.isCallWord && text !== 'in');
  if (isTimeSlot(call) && !hasCallWord) {
    return false;
  }
  return isCrewColumn(column) || isCallOutsideTable(line, tokens, hasCallWord);
}

/** True for a line among the cast, the clients or the vendors. */
export function isListedAsOutsider({ isInline, isTimeFirst, heading, ownHeading, column }) {
  if (isInline || ownHeading) {
    return false;
  }
  return heading ? heading.isOutside : Boolean(column?.isOutside) && !isTimeFirst;
}

/** A gaffer under "TALENT" shows that a crew list began without a heading of its own. */
function namesCrewJob({ rolePiece }) {
  const isCrewJob = ({ meaning }) => meaning.isRole && !meaning.isAgencyRole && !meaning.isFlexible;
  return rolePiece !== null && rolePiece.tokens.some(isCrewJob) && isOnlyCrewWords(rolePiece.tokens);
}

/** Without a table around it, a line has to read like a call. */
function isCallOutsideTable({ pieces, call, column, rolePiece, isInline, isTimeFirst }, tokens, hasCallWord) {
  const isPlausible = isTime(call.token) ? isRoundTime(call.token.value) : Boolean(column) || isInline;
  if (!rolePiece || !isPlausible) {
    return false;
  }
  if (isTimeFirst) {
    return rolePiece === pieces[0] && (hasCallWord || isOnlyCrewWords(rolePiece.tokens));
  }
  if (hasCallWord || hasLabel(call.cell.tokens, 'preCall')) {
    return true;
  }
  const isProse =
    tokens.some(({ meaning }) => meaning.isProse) ||
    pieces.some((piece) => countUnknownWords(piece.tokens) > MAX_NAME_WORD_COUNT);
  return !isProse && !hasLabel(tokens, 'vehicle') && !(pieces.length === 1 && namesActivity(rolePiece));
}

/** "Lighting setup" and "Make-up change" */
function namesActivity({ tokens }) {
  return tokens.some(
    ({ type, startsClause }, index) => type === 'word' && !startsClause && tokens[index - 1]?.meaning.isDepartmentName,
  );
}

/** Wraps, meals, radio channels, scenes and vehicles name a department without being its call. */
function describesOtherEvent({ pieces, call, isInline, rolePiece }) {
  // "Dawn" and "Sr" are labels, but not in a person's name.
  const isLabel = (piece, index) =>
    hasOtherLabel(piece) &&
    (piece === rolePiece || countUnknownWords(piece.tokens) === 0 || (index === 0 && !rolePiece));
  const ownPieces = pieces.slice(Math.max(0, pieces.indexOf(rolePiece) - 1));
  const isScene = ownPieces.some(({ tokens }) => tokens[0].meaning.isSceneSetting && isText(tokens[1]));
  return isScene || ownPieces.some(isLabel) || (isInline && isListOfOtherTimes(call.cell)) || isVehicle(rolePiece);
}

/** "Camera call / Load in" is still a call. */
function hasOtherLabel({ tokens }) {
  const beforeCallWord = takeWhile(tokens, ({ meaning }) => !meaning.isCallWord);
  return hasLabel(beforeCallWord, ...NOT_A_CALL_LABELS);
}

/** "Lunch: Camera 1300, Grip 1330" */
function isListOfOtherTimes({ tokens }) {
  return hasLabel(tokens.slice(0, 1), ...NOT_A_CALL_LABELS) && tokens.findIndex(isCrewTerm) < tokens.findIndex(isTime);
}

/** "Camera truck" is a vehicle. "Grip/Van" is a grip who drives one. */
function isVehicle(rolePiece) {
  const tokens = rolePiece?.tokens ?? [];
  return tokens.some(
    ({ meaning, end }, index) =>
      meaning.isDepartmentName && tokens[index + 1]?.meaning.label === 'vehicle' && rolePiece.cell.text[end] === ' ',
  );
}
