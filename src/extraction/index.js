import { groupBy, sortBy } from 'es-toolkit';
import vocabulary from '../../server/app/extraction/vocabulary.json';

/** "7 June 2027" */
const DATE_PATTERN = /(\d{1,2}) ([a-z]{3,9}) (\d{4})/i;
/** "Day 3" */
const DAY_NUMBER_PATTERN = /\bday (\d+)\b(?! \d\/8)/i;
/** "UNIT CALL | CAMERA WRAP | EST. WRAP | UNIT BASE" over its values */
const BOXES_PATTERN = /unit base\n(\d\d:\d\d)\t\S+\t(\d\d:\d\d)\t(.+)/i;

export function parsePage({ items }) {
  const rows = Object.values(
    groupBy(
      items.filter(({ angle }) => !angle),
      ({ y }) => Math.round(y),
    ),
  );
  return {
    lines: rows.map((row) =>
      sortBy(row, ['x'])
        .map(({ text }) => text)
        .join('\t'),
    ),
  };
}

function readDay(text, department, isAdvance) {
  const [, day, monthName, year] = DATE_PATTERN.exec(text);
  const month = vocabulary.months.findIndex((names) => names.includes(monthName.toLowerCase())) + 1;
  const findTime = (label) => new RegExp(`${label}:?\\s(\\d\\d:\\d\\d)`, 'i').exec(text)?.[1] ?? null;
  const boxes = BOXES_PATTERN.exec(text);
  const unitCall = boxes?.[1] ?? findTime('(?:unit|crew) call');
  return {
    date: `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`,
    dayNumber: Number(DAY_NUMBER_PATTERN.exec(text)[1]),
    isAdvance,
    unitCall,
    myCall: findTime(department) ?? unitCall,
    isMyCallFallback: !findTime(department),
    callStatus: null,
    callOptions: [],
    wrap: boxes?.[2] ?? findTime('wrap'),
    unitBase: boxes?.[3] ?? /unit base:\s(.+)/i.exec(text)?.[1] ?? null,
    notes: null,
    scenes: null,
    castNumbers: null,
    evidence:
      findTime(department) || !unitCall
        ? {}
        : { myCall: { confidence: 0.5, reason: 'no_department_call', pageNumber: 1, sourceText: null } },
  };
}

export function extractSchedule(parsedPages, { department }) {
  const lines = parsedPages.flatMap((page) => page.lines);
  const title = lines.slice(0, 2).find((line) => /schedule|call sheet/i.test(line)) ?? '';
  const isCallSheet = /call sheet/i.test(title);
  const starts = lines.flatMap((line, index) =>
    DATE_PATTERN.test(line) && DAY_NUMBER_PATTERN.test(line) ? [index] : [],
  );
  return {
    kind: isCallSheet ? 'call_sheet' : 'schedule',
    colour: Object.keys(vocabulary.colours).find((colour) => title.toLowerCase().includes(colour)) ?? null,
    colourName: null,
    issueDate: null,
    dateOrder: 'day_first',
    isDateOrderAmbiguous: false,
    hasText: lines.length > 0,
    isDayOutOfDays: false,
    days: starts.map((start, index) => ({
      ...readDay(lines.slice(start, starts[index + 1]).join('\n'), department, isCallSheet && index > 0),
      block: /Block \d+/.exec(title)?.[0] ?? null,
      unit: /2nd unit/i.test(title) ? '2nd Unit' : null,
    })),
  };
}
