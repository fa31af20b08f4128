import { takeRightWhile, takeWhile } from 'es-toolkit';

import { isCrewTerm, isOnlyCrewWords } from './crew/roles';
import { findCellAbove, findLeftCell, findRightCell, getVerticalDistance, isAligned } from './neighbours';
import { isBareLabel } from './timeLabels';
import { endsClause, isText, isTime, tokenizeCell } from './tokens';

/** In ems. */
const MAX_WRAPPED_LABEL_SPACING = 1.5;

/** Between two labels of one time: " / ", " & ", " and " */
const LABEL_JOINER_PATTERN = /(?:[/&+]|\band) ?$/i;

/**
 * Returns the label that the token at `index` has among the words around it, or null. "Grip call" is a department's,
 * "Maya wrap" is an actor's, and "Call" on the line under "Shooting" is the shooting call.
 */
export function qualifyLabel(rows, cell, index) {
  const { tokens } = cell;
  const { meaning, startsClause } = tokens[index];
  const previous = startsClause || isJoinedLabel(cell, index) ? null : tokens[index - 1];
  const subject = isText(previous) && !previous.meaning.isFiller && !previous.meaning.isMainUnit ? previous : null;
  const isComplete = endsClause(tokens, index) || tokens[index + 1].meaning.isFiller;
  switch (meaning.label) {
    case 'unitCall':
      return subject ? qualifyCrewCall(subject) : 'unitCall';
    case 'weakUnitCall':
      if ((subject && !subject.meaning.unit) || hasOtherSubject(cell, index)) {
        return null;
      }
      return (
        readWrappedLabel(rows, cell, index) ?? (isComplete ? 'weakUnitCall' : qualifyIncompleteCall(tokens, index))
      );
    case 'wrap':
      if (subject && !subject.meaning.unit) {
        return 'otherTime';
      }
      return isComplete && !isJoinedLabel(cell, index) && !hasOtherSubject(cell, index)
        ? (readWrappedLabel(rows, cell, index) ?? 'wrap')
        : 'qualifiedWrap';
    default:
      return meaning.label;
  }
}

/** "Load in / Crew call" is one label for one time. */
export function isJoinedLabel({ text, tokens }, index) {
  return LABEL_JOINER_PATTERN.test(text.slice(0, tokens[index].start));
}

/** True for a word that makes a time someone else's than the whole crew's. */
export function isOtherSubject({ meaning }) {
  return Boolean(meaning.departments || meaning.callStatus || meaning.isNonCrew || meaning.label === 'preCall');
}

/** "Rigging crew call" is the unit call only on a sheet that has no plain one. */
function qualifyCrewCall({ meaning }) {
  return meaning.departments || meaning.isOtherCrew ? null : 'groupCall';
}

/** "Call time to Location 1" and "Crew arrives & loads in" may be the unit call. "Start shooting" is not. */
function qualifyIncompleteCall(tokens, index) {
  return tokens[index].meaning.isCallWord || tokens[index].text === 'crew' ? 'qualifiedCall' : null;
}

/** "Call time - Talent", "HMU: call 0600" and "Gaffer | Sam Reed | Call: 0700" */
function hasOtherSubject(cell, index) {
  const { tokens, row, left } = cell;
  const isNotTime = (token) => !isTime(token);
  const before = takeRightWhile(tokens.slice(0, index), isNotTime);
  const after = takeWhile(tokens.slice(index + 1), isNotTime);
  const isPersonalLabel = index === 0 && isTime(tokens[1]) && tokens[0].meaning.isCallWord;
  const namesJob = (other) => other.left < left && isOnlyCrewWords(other.tokens) && other.tokens.some(isOtherSubject);
  return (
    before.some(isOtherSubject) ||
    (isBareLabel(cell) && after.some(isOtherSubject) && !after.some(({ text }) => text === 'crew')) ||
    (isPersonalLabel && row.cells.some(namesJob))
  );
}

/** Returns the label that the cell forms with the line above it, unless that is only a longer form of its own. */
function readWrappedLabel(rows, cell, index) {
  const above = index === 0 ? findCellAbove(rows, cell) : null;
  if (!above || !isPreviousLine(rows, above, cell)) {
    return null;
  }
  const [first] = tokenizeCell({ text: `${above.text} ${cell.text}` });
  if (first.end > above.text.length && ['otherTime', 'cameraWrap'].includes(first.meaning.label)) {
    return first.meaning.label;
  }
  const isDepartmentCall = above.tokens.length === 1 && isCrewTerm(first) && cell.tokens.length === 1;
  return isDepartmentCall ? 'otherTime' : null;
}

/** "Shoot" above "Wrap" are two labels if each has a time on the same side. */
function isPreviousLine(rows, above, cell) {
  if (
    above.text.includes(':') ||
    !isAligned(above, cell) ||
    getVerticalDistance(above, cell) > MAX_WRAPPED_LABEL_SPACING
  ) {
    return false;
  }
  return ![findLeftCell, findRightCell].some((findCell) => {
    const [upper, lower] = [findCell(rows, above), findCell(rows, cell)];
    return upper !== lower && isTime(upper?.tokens[0]) && isTime(lower?.tokens[0]);
  });
}
