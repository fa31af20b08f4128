import { takeWhile } from 'es-toolkit';

import { TIMES_LINE_PATTERN } from './dayDescription';
import { collapseWhitespace, listTextLines, normalizeLineBreaks } from './whitespace';

/*
 * Our part of an event's notes is one section. Text before and after it belongs to the user.
 *
 *   [Callslate] Night Shift – Day 3           header, with the title that we wrote
 *   My call: 06:30                            body
 *   [callslate:<productionId>:day:<dayId>]    marker
 */
const HEADER_PREFIX = '[Callslate] ';
const MARKER_PATTERN = /\[callslate:([^:\]\n]+):((?:day|kit):[^\]\n]+)\]/g; // [callslate:4f0c…:day:91be…]
const DELIMITER_START_PATTERN = /\[(?=callslate)/gi; // the bracket of "[Callslate]" or "[callslate:…]"

/** Calendar providers truncate long notes, which would cut off the marker. */
const MAX_BODY_LENGTH = 3500;

const escapeDelimiters = (text) => normalizeLineBreaks(text).replace(DELIMITER_START_PATTERN, '[ ');
const formatHeader = (title) => `${HEADER_PREFIX}${escapeDelimiters(collapseWhitespace(title))}`;

function truncateBody(body) {
  if (body.length <= MAX_BODY_LENGTH) return body;
  return `${Array.from(body).slice(0, MAX_BODY_LENGTH).join('')}…`;
}

export function formatSection({ productionId, itemKey, title, body }) {
  return `${formatHeader(title)}\n${truncateBody(escapeDelimiters(body))}\n[callslate:${productionId}:${itemKey}]`;
}

/** Returns every section in `notes`. A section whose header the user removed is its marker alone. */
export function parseSections(notes) {
  const text = normalizeLineBreaks(notes);
  let previousEndIndex = 0;
  return Array.from(text.matchAll(MARKER_PATTERN), (match) => {
    const [marker, productionId, itemKey] = match;
    const headerIndex = text.lastIndexOf(HEADER_PREFIX, match.index);
    const hasHeader = headerIndex >= previousEndIndex;
    const startIndex = hasHeader ? headerIndex : match.index;
    const endIndex = match.index + marker.length;
    previousEndIndex = endIndex;
    return { productionId, itemKey, hasHeader, startIndex, endIndex, text: text.slice(startIndex, endIndex) };
  });
}

/** Returns whether we wrote `section` for an event titled `title`, as opposed to the user pasting it into another. */
export function isSectionForTitle(section, title) {
  return listTextLines(section.text)[0] === formatHeader(title);
}

/** Returns whether `notes` has the header that we write for an event titled `title`. */
export function hasHeaderForTitle(notes, title) {
  return listTextLines(notes).includes(formatHeader(title));
}

/** Returns whether `notes` ends with the start of `sectionText`, as it does when the account shortens notes. */
export function endsWithSectionPrefix(notes, sectionText) {
  const text = collapseWhitespace(notes);
  const startIndex = text.lastIndexOf(HEADER_PREFIX);
  return startIndex !== -1 && collapseWhitespace(sectionText).startsWith(text.slice(startIndex));
}

/**
 * Returns the range in `text` of a section whose marker was cut off, or null. Nothing marks its end, so it covers only
 * the lines after the header that state times or that `sectionText` repeats.
 */
function findUnterminatedSection(text, sectionText) {
  const startIndex = text.lastIndexOf(HEADER_PREFIX);
  if (startIndex === -1 || parseSections(text.slice(startIndex)).length > 0) return null;

  const sectionLines = listTextLines(sectionText);
  const isOwnLine = (line) =>
    TIMES_LINE_PATTERN.test(line) ||
    sectionLines.some((sectionLine) => sectionLine.startsWith(collapseWhitespace(line)));
  const [header, ...followingLines] = text.slice(startIndex).split('\n');
  const body = takeWhile(followingLines, isOwnLine).join('\n').trimEnd();
  return body ? { startIndex, endIndex: startIndex + `${header}\n${body}`.length } : null;
}

/**
 * Returns `currentNotes` with `sectionText` in place of the section that has the same marker, or else appended.
 * `formerItemKey` names the section to replace in an event that passes from one item to another.
 */
export function mergeNotes(currentNotes, sectionText, formerItemKey) {
  const text = normalizeLineBreaks(currentNotes);
  if (text.includes(sectionText)) return text;

  const [{ productionId, itemKey }] = parseSections(sectionText);
  const matches = parseSections(text).filter(
    (match) => match.productionId === productionId && match.itemKey === (formerItemKey ?? itemKey),
  );
  const section = matches.find((match) => match.hasHeader) ?? matches[0] ?? findUnterminatedSection(text, sectionText);
  if (!section) return [text, sectionText].filter(Boolean).join('\n\n');
  return `${text.slice(0, section.startIndex)}${sectionText}${text.slice(section.endIndex)}`;
}
