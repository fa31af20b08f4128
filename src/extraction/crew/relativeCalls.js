import { MINUTES_PER_HOUR } from '../../domain/dates';
import { hasLabel, isTime, tokenizeCell } from '../tokens';
import { isCrewTerm, isOnlyCrewWords } from './roles';
import { createCellSegment } from './segments';

/** "30 mins", "1hr", "1.5 hours", "1/2 hr", "half an hour" */
const DURATION_PATTERN = /(?:(\b1\/2|½|\bhalf(?: an)?)|\b(\d{1,3}(?:\.\d+)?))[ -]?(?:(min(?:ute)?)|hr|hour)s?\b/i;
/** "1 " */
const NUMBER_PATTERN = /\b\d+ /;
/** Between the items of a list: ", ", "; ", " / ", ". " */
const ITEM_SEPARATOR_PATTERN = /[,;|]| \/ |\. /;

/**
 * Returns a line with `leadMinutes` for each pre-call that is given as a length of time before the unit call:
 * "Pre-calls: Camera 30 mins, Lighting 1 hr", or "30 min pre-call" beside a department's name.
 */
export function findRelativeCalls(rows) {
  return rows
    .filter((row) => row.hasLabel && row.hasCrewWord && row.cells.some(({ tokens }) => hasLabel(tokens, 'preCall')))
    .flatMap(({ cells }) => cells.flatMap((cell, index) => readCell(cell, cells[index - 1])));
}

function readCell(cell, leftCell) {
  if (![cell, leftCell].some((candidate) => candidate && hasLabel(candidate.tokens, 'preCall'))) {
    return [];
  }
  const rowLabel = leftCell && isOnlyCrewWords(leftCell.tokens) ? leftCell : null;
  return cell.text.split(ITEM_SEPARATOR_PATTERN).flatMap((text) => {
    const item = { ...cell, text: text.trim(), tokens: tokenizeCell({ text: text.trim() }) };
    const subject = item.tokens.some(isCrewTerm) ? item : rowLabel;
    const match = DURATION_PATTERN.exec(text);
    // "1 hr 30 mins" and "1 1/2 hrs" have a number that the pattern does not take.
    if (!match || !subject || item.tokens.some(isTime) || NUMBER_PATTERN.test(text.replace(match[0], ''))) {
      return [];
    }
    const roleSegment = { ...createCellSegment(subject), tokens: subject.tokens.filter(isCrewTerm) };
    return { segments: [roleSegment], roleSegment, call: createCellSegment(item), leadMinutes: readMinutes(match) };
  });
}

function readMinutes([, half, count, minuteUnit]) {
  return Math.round((half ? 0.5 : Number(count)) * (minuteUnit ? 1 : MINUTES_PER_HOUR));
}
