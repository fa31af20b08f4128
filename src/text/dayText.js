import { capitalize } from 'es-toolkit';

export const FIELD_LABELS = {
  date: 'Date',
  dayNumber: 'Day number',
  myCall: 'Your call',
  unitCall: 'Unit call',
  wrap: 'Wrap',
  unitBase: 'Unit base',
  notes: 'Notes',
  callStatus: 'Call status',
  scenes: 'Scenes',
  castNumbers: 'Cast',
};

export const TIME_FIELDS = ['myCall', 'unitCall', 'wrap'];

/** "Day 7", "Day 1 (2nd Unit)", or "Shoot day" when there is no number. */
export function formatDayName({ dayNumber, unit }) {
  const name = dayNumber === null ? 'Shoot day' : `Day ${dayNumber}`;
  return unit ? `${name} (${unit})` : name;
}

/** "Pink", the printed name of another colour ("Salmon"), or null when the revision has no colour. */
export function formatColourName({ colour, colourName }) {
  if (!colour) {
    return null;
  }
  return colour === 'other' && colourName ? colourName : capitalize(colour);
}

/** Formats the non-null `value` of a shoot day's `field`. */
export function formatFieldValue(field, value, formats) {
  if (field === 'date') {
    return formats.formatDate(value);
  }
  return TIME_FIELDS.includes(field) ? formats.formatTime(value) : String(value);
}

/** One sentence for a screen reader: "Day 7, Tuesday 9 March, Your call 06:30, Unit call 07:00". */
export function describeDay(day, formats) {
  const values = [...TIME_FIELDS, 'unitBase']
    .filter((field) => day[field])
    .map((field) => `${FIELD_LABELS[field]} ${formatFieldValue(field, day[field], formats)}`);
  return [formatDayName(day), formats.formatLongDate(day.date), ...values].join(', ');
}
