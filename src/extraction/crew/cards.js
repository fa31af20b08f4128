import { findCellAbove, findCellBelow, getVerticalDistance } from '../neighbours';
import { isRoundTime } from '../times';
import { countUnknownWords, isTime } from '../tokens';
import { findRoleSegment, isOnlyCrewWords } from './roles';
import { createCellSegment, hasContact, isCallToken } from './segments';
import { getColumnKind } from './tableHeaders';

const MAX_CARD_LINE_COUNT = 7;
/** In ems. */
const MAX_CARD_LINE_SPACING = 3;

/**
 * Returns a line for each call that ends a stack of cells naming a job: a department's name above its time, or a contact
 * card with a name, a role, a phone number and an e-mail address. `isContactCard` marks the second.
 */
export function findCards(rows) {
  if (!rows.some(({ hasCrewWord }) => hasCrewWord)) {
    return [];
  }
  return rows
    .filter(({ hasTime, hasCrewWord, isScene }) => (hasTime || hasCrewWord) && !isScene)
    .flatMap(({ cells }) => cells.filter(isCallCell))
    .flatMap((cell) => readCard(rows, cell) ?? []);
}

/** "7:30 AM", "Call: 7:30 AM", "O/C" */
function isCallCell({ tokens }) {
  const token = tokens[tokens[0]?.meaning.isCallWord ? 1 : 0];
  return (
    Boolean(token) &&
    token === tokens[tokens.length - 1] &&
    isCallToken(token) &&
    (!isTime(token) || isRoundTime(token.value))
  );
}

function readCard(rows, callCell) {
  const above = findCellAbove(rows, callCell);
  if (!above || !isCardLine(above)) {
    return null;
  }
  const stack = listStackAbove(rows, callCell);
  const isContactCard = stack.some(hasContact) && !startsColumnOfCalls(rows, callCell);
  const cells = isContactCard ? stack : selectBoxCells(above, stack);
  const segments = cells.map((cell) => createCellSegment(cell));
  // A first name on a line of its own can be "Art" or "Cam".
  const roleSegment =
    findRoleSegment(segments.filter(({ tokens }) => !tokens[0].meaning.isNameWord)) ?? findRoleSegment(segments);
  const call = createCellSegment(callCell, callCell.tokens.find(isCallToken));
  return roleSegment && (isContactCard || isTime(call.token)) ? { segments, roleSegment, call, isContactCard } : null;
}

/** Without contact details, only a name can stand between a job and its time. */
function selectBoxCells(above, stack) {
  if (isOnlyCrewWords(above.tokens)) {
    return [above];
  }
  const [role, name] = stack.slice(-2);
  const isJob = name && isOnlyCrewWords(role.tokens) && role.tokens.some(({ meaning }) => meaning.isRole);
  return isJob && countUnknownWords(name.tokens) === name.tokens.length ? [role, name] : [];
}

/** Returns the cells of the card that `callCell` ends, top to bottom. */
function listStackAbove(rows, callCell) {
  const stack = [];
  for (let cell = callCell; stack.length < MAX_CARD_LINE_COUNT; cell = stack[0]) {
    const above = findCellAbove(rows, cell);
    if (!above || !isCardLine(above) || getVerticalDistance(above, cell) > MAX_CARD_LINE_SPACING) {
      break;
    }
    stack.unshift(above);
  }
  return stack;
}

function isCardLine(cell) {
  const { tokens } = cell;
  const isLabel =
    countUnknownWords(tokens) === 0 && tokens.some(({ meaning }) => meaning.label) && !isOnlyCrewWords(tokens);
  return tokens.length > 0 && !tokens.some(isCallToken) && !isLabel && !getColumnKind(cell);
}

function startsColumnOfCalls(rows, callCell) {
  const below = findCellBelow(rows, callCell);
  return (
    below !== null && below.tokens.some(isCallToken) && getVerticalDistance(below, callCell) <= MAX_CARD_LINE_SPACING
  );
}
