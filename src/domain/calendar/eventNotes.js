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
const CARRIAGE_RETURN_PATTERN = /\r\n?/g; // Exchange returns "\r\n" for "\n"

/** Calendar providers truncate long notes, which would cut off the marker. */
const MAX_BODY_LENGTH = 3500;

export const normalizeLineBreaks = (text) => (text ?? '').replace(CARRIAGE_RETURN_PATTERN, '\n');

const escapeDelimiters = (text) => normalizeLineBreaks(text).replace(DELIMITER_START_PATTERN, '[ ');
const formatHeader = (title) => `${HEADER_PREFIX}${escapeDelimiters(title)}\n`;

function truncateBody(body) {
  if (body.length <= MAX_BODY_LENGTH) return body;
  return `${Array.from(body).slice(0, MAX_BODY_LENGTH).join('')}…`;
}

export function formatSection({ productionId, itemKey, title, body }) {
  return `${formatHeader(title)}${truncateBody(escapeDelimiters(body))}\n[callslate:${productionId}:${itemKey}]`;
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
  return section.text.startsWith(formatHeader(title));
}

/** Returns `currentNotes` with `sectionText` in place of the section that has the same marker, or else appended. */
export function mergeNotes(currentNotes, sectionText) {
  const text = normalizeLineBreaks(currentNotes);
  if (text.includes(sectionText)) return text;

  const [{ productionId, itemKey }] = parseSections(sectionText);
  const matches = parseSections(text).filter(
    (match) => match.productionId === productionId && match.itemKey === itemKey,
  );
  const section = matches.find((match) => match.hasHeader) ?? matches[0];
  if (!section) return [text, sectionText].filter(Boolean).join('\n\n');
  return `${text.slice(0, section.startIndex)}${sectionText}${text.slice(section.endIndex)}`;
}
