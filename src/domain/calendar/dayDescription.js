import { format } from 'date-fns/format';

import { convertToMinutes } from '../dates';
import { getDayTimes } from '../dayTimes';

function formatTime(time, uses24HourClock) {
  return uses24HourClock ? time : format(new Date(2000, 0, 1, 0, convertToMinutes(time)), 'h:mm a');
}

function describeTimes(day, uses24HourClock) {
  const { myCall, callStatus, unitCall, wrap } = day;
  const times = getDayTimes(day);
  const myCallText = myCall && myCall !== unitCall ? formatTime(myCall, uses24HourClock) : callStatus;
  return [
    myCallText && `My call: ${myCallText}`,
    unitCall && `Unit call: ${formatTime(unitCall, uses24HourClock)}`,
    !times && 'No call time yet',
    wrap && `Wrap: ${formatTime(wrap, uses24HourClock)}${times?.isOvernight ? ' (next day)' : ''}`,
    times?.isEndEstimated && 'No wrap time yet, so the end is estimated',
  ];
}

function describeScene({ number, description, castNumbers }) {
  return [`Sc ${number}`, description, castNumbers.length > 0 && `Cast ${castNumbers.join(', ')}`]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the text that crew read in a shoot day's event: times, notes, cast numbers and scenes. */
export function describeShootDay(day, uses24HourClock) {
  const paragraphs = [
    describeTimes(day, uses24HourClock),
    [day.notes],
    [day.castNumbers.length > 0 && `Cast: ${day.castNumbers.join(', ')}`, ...day.scenes.map(describeScene)],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
