import { takeWhile } from 'es-toolkit';

import { isRoundTime } from '../times';
import { countUnknownWords, hasLabel, isText, isTime } from '../tokens';
import { isInTable } from './columns';
import { describesOtherEvent, hasUnknownLabel, isInRunningOrder } from './otherEvents';
import { isCrewJob, isCrewTerm, isMostlyCrewWords, isOnlyCrewWords } from './roles';
import { isTimeSlot } from './segments';
import { isCastPreparationTerm } from './tableHeaders';

/** Outside a table, a line with more unknown words than a person's name is a sentence. */
const MAX_NAME_WORD_COUNT = 3;

/** True when the time or status in `line` is a crew member's call. */
export function isCrewCall(line) {
  const { segments, call, column } = line;
  const tokens = segments.flatMap((segment) => segment.tokens);
  const hasCallWord = tokens.some(isCallWord);
  if (!tokens.some(isText) || column?.kind === 'other' || (isTimeSlot(call) && !hasCallWord) || isExcluded(line)) {
    return false;
  }
  return (
    (isInTable(call) && !line.isInline && !isInRunningOrder(line)) || isCallOutsideTable(line, tokens, hasCallWord)
  );
}

/** A crew job under a call heading is a call, whatever else its row says. Under "TALENT" it may start a crew list. */
function isExcluded(line) {
  const isJob = isCrewJob(line.roleSegment);
  if (isListedAsNonCrew(line) && (line.column?.isNonCrew || !isJob)) {
    return true;
  }
  return !(isJob && line.column?.kind === 'call') && (describesOtherEvent(line) || hasUnknownLabel(line));
}

function isCallWord({ meaning, text }) {
  return meaning.isCallWord && text !== 'in';
}

/** "HMU @ 6:30" after an actor's call is when the actor is in the chair. */
export function isCastPreparation({ call, roleSegment, segments }, previousLine) {
  return (
    previousLine?.call?.row === call.row &&
    isListedAsNonCrew(previousLine) &&
    segments.length === 1 &&
    !call.column?.listsPeople &&
    Boolean(roleSegment?.tokens.some(isCastPreparationTerm))
  );
}

/** True for a line among the cast, the clients or the vendors. */
export function isListedAsNonCrew({ isInline, isTimeFirst, heading, ownHeading, column }) {
  if (isInline || ownHeading) {
    return false;
  }
  return heading ? heading.isNonCrew : Boolean(column?.isNonCrew) && !isTimeFirst;
}

/** Without a table around it, a line has to read like a call. */
function isCallOutsideTable(line, tokens, hasCallWord) {
  const { segments, call, column, roleSegment, isInline, isTimeFirst } = line;
  const isPlausible = isTime(call.token) ? isRoundTime(call.token.value) : Boolean(column) || isInline;
  if (!roleSegment || !isPlausible) {
    return isPlausible && isNameUnderDepartment(line, tokens);
  }
  if (isTimeFirst) {
    return roleSegment === segments[0] && (isOnlyCrewWords(roleSegment.tokens) || (hasCallWord && callsCrew(tokens)));
  }
  if (hasCallWord || hasLabel(call.cell.tokens, 'preCall')) {
    return !tokens[0].meaning.isNonCrew || callsCrew(tokens);
  }
  const isProse =
    tokens.some(({ meaning }) => meaning.isProse) ||
    segments.some((segment) => countUnknownWords(segment.tokens) > MAX_NAME_WORD_COUNT);
  return (
    !isProse &&
    (isInline || isMostlyCrewWords(roleSegment.tokens)) &&
    !hasLabel(tokens, 'vehicle') &&
    !(segments.length === 1 && namesActivity(roleSegment))
  );
}

/** A list can give only names and times under each department's heading. */
function isNameUnderDepartment({ heading, column, isTimeFirst, call }, tokens) {
  const isName = countUnknownWords(tokens) === tokens.length && tokens.length <= MAX_NAME_WORD_COUNT;
  return (
    isName &&
    !isTimeFirst &&
    heading?.departments.length > 0 &&
    column?.calls.length > 1 &&
    !call.token.value?.isAmbiguous
  );
}

/** "Glam arrives" and "Call for G&E" call the crew. "Artist arrives for glam" does not. */
function callsCrew(tokens) {
  const subject = takeWhile(tokens, (token) => !isCallWord(token));
  return subject.length === 0 || subject.some(isCrewTerm);
}

/** "Lighting setup" and "Make-up change" */
function namesActivity({ tokens }) {
  return tokens.some(
    ({ type, startsClause }, index) => type === 'word' && !startsClause && tokens[index - 1]?.meaning.isDepartmentName,
  );
}
