import { LOW_CONFIDENCE } from '../../src/constants/limits';
import { extractSchedule, parsePage } from '../../src/extraction';

const FONT_SIZE = 10;
const CHARACTER_WIDTH = 5;
const LINE_HEIGHT = 14;

/** Words that are one space apart: "Unit Call: 07:00" */
const TEXT_RUN_PATTERN = /\S+(?: \S+)*/g;
const WORD_PATTERN = /\S+/g;

const DEFAULT_OPTIONS = {
  department: 'Camera',
  matchTerms: [],
  today: '2027-05-17',
  locale: 'en-GB',
  fileName: 'a.pdf',
};

/** Returns an upright item whose width follows from its text. */
export function createItem(text, x, y, overrides = {}) {
  return { text, x, y, width: text.length * CHARACTER_WIDTH, height: FONT_SIZE, angle: 0, ...overrides };
}

/** Lays `text` out as if in a monospaced font. Two spaces separate items; in a scan, each word is an item. */
export function createPage(text, { pageNumber = 1, isScan = false, extraItems = [] } = {}) {
  const items = text
    .split('\n')
    .flatMap((line, lineIndex) =>
      [...line.matchAll(isScan ? WORD_PATTERN : TEXT_RUN_PATTERN)].map((match) =>
        createItem(match[0], match.index * CHARACTER_WIDTH, lineIndex * LINE_HEIGHT),
      ),
    );
  return { pageNumber, width: 595, height: 842, isScan, items: [...items, ...extraItems] };
}

/** `pages` is one page or an array of them, each given as text for createPage or as a Page. */
export function readSchedule(pages, options = {}) {
  const parsedPages = [pages]
    .flat()
    .map((page, index) => parsePage(typeof page === 'string' ? createPage(page, { pageNumber: index + 1 }) : page));
  return extractSchedule(parsedPages, { ...DEFAULT_OPTIONS, ...options });
}

/** Returns the main day of a call sheet that has `body` under its title and date. */
export function readCallSheetDay(body, options = {}) {
  return readSchedule(`CALL SHEET    Monday 7 June 2027    Day 1 of 20\n\n${body}`, options).days[0];
}

export function listLowConfidenceFields(day) {
  return Object.keys(day.evidence)
    .filter((field) => day.evidence[field].confidence <= LOW_CONFIDENCE)
    .sort();
}
