import { formatTime } from '../dateTimeText';
import { getDayTimes } from '../dayTimes';

/** Matches each line that `describeTimes` writes, such as "Unit call: 07:00". */
export const TIMES_LINE_PATTERN = /^(My call: |Unit call: |Wrap: |No (call|wrap) time yet)/;

function describeTimes(day, formatSettings) {
  const { myCall, callStatus, unitCall, wrap } = day;
  const times = getDayTimes(day);
  const myCallText = myCall && myCall !== unitCall ? formatTime(myCall, formatSettings) : callStatus;
  return [
    myCallText && `My call: ${myCallText}`,
    unitCall && `Unit call: ${formatTime(unitCall, formatSettings)}`,
    !times && 'No call time yet',
    wrap && `Wrap: ${formatTime(wrap, formatSettings)}${times?.isOvernight ? ' (next day)' : ''}`,
    times?.isEndEstimated && 'No wrap time yet, so the end is estimated',
  ];
}

function describeScene({ number, description, castNumbers }) {
  return [`Sc ${number}`, description, castNumbers.length > 0 && `Cast ${castNumbers.join(', ')}`]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the text that crew read in a shoot day's event: times, notes, cast numbers and scenes. */
export function describeShootDay(day, formatSettings) {
  const paragraphs = [
    describeTimes(day, formatSettings),
    [day.notes],
    [day.castNumbers.length > 0 && `Cast: ${day.castNumbers.join(', ')}`, ...day.scenes.map(describeScene)],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
