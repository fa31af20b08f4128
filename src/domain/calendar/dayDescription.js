import { format } from 'date-fns/format';

import { convertToMinutes } from '../dates';
import { getDayTimes } from '../dayTimes';

function formatTime(time, uses24HourClock) {
  return uses24HourClock ? time : format(new Date(2000, 0, 1, 0, convertToMinutes(time)), 'h:mm a');
}

function describeTimes(day, uses24HourClock) {
  const times = getDayTimes(day);
  const describeField = (field) =>
    `${formatTime(day[field], uses24HourClock)}${day.lowConfidenceFields.includes(field) ? ' (check this)' : ''}`;

  return [
    day.callStatus && `My call: ${day.callStatus}`,
    day.myCall && !day.isMyCallFallback && `My call: ${describeField('myCall')}`,
    day.unitCall && `Unit call: ${describeField('unitCall')}`,
    !times && 'No call time yet',
    day.wrap && `Wrap: ${describeField('wrap')}${times?.isOvernight ? ' (next day)' : ''}`,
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
