import { formatSection, mergeNotes, parseSections } from './eventNotes';

const MARKER = '[callslate:p1:day:d1]';
const createSection = (body, title = 'Day 1') => formatSection({ productionId: 'p1', itemKey: 'day:d1', title, body });
const OLD_SECTION = createSection('Unit call: 07:00');
const NEW_SECTION = createSection('Unit call: 08:00');

describe('mergeNotes', () => {
  test('keeps the text before and after our section', () => {
    expect(mergeNotes(`Gate 4\n${OLD_SECTION}\nBring boots`, NEW_SECTION)).toBe(`Gate 4\n${NEW_SECTION}\nBring boots`);
  });

  test('appends our section when the user has removed it', () => {
    expect(mergeNotes('Bring boots', NEW_SECTION)).toBe(`Bring boots\n\n${NEW_SECTION}`);
  });

  test('keeps all text when the user has removed our header', () => {
    expect(mergeNotes(`Gate 4\n${MARKER}`, NEW_SECTION)).toBe(`Gate 4\n${NEW_SECTION}`);
  });

  test('replaces outdated times when the marker has been cut off', () => {
    expect(mergeNotes('Gate 4\n[Callslate] Day 1\nUnit call: 07:00\n[callsl', NEW_SECTION)).toBe(
      `Gate 4\n${NEW_SECTION}`,
    );
  });

  test('keeps the text after a section whose marker the user has removed', () => {
    expect(mergeNotes(OLD_SECTION.replace(MARKER, '\nBring boots'), NEW_SECTION)).toBe(`${NEW_SECTION}\n\nBring boots`);
  });

  test('keeps a line that only resembles our header when our section is gone', () => {
    expect(mergeNotes('[Callslate] says 7\nJo says 6', NEW_SECTION)).toBe(
      `[Callslate] says 7\nJo says 6\n\n${NEW_SECTION}`,
    );
  });

  test.each([
    ['our header', '[Callslate] says 7, Jo says 6\n'],
    ['our marker', `${MARKER}\n`],
    ['the section of another day', '[Callslate] Day 2\nUnit call: 09:00\n[callslate:p1:day:d2]\n'],
  ])('keeps user text that contains %s', (description, userText) => {
    expect(mergeNotes(`${userText}${OLD_SECTION}`, NEW_SECTION)).toBe(`${userText}${NEW_SECTION}`);
  });

  test('finds our section after the provider has changed its line breaks', () => {
    expect(mergeNotes(OLD_SECTION.replaceAll('\n', '\r\n'), NEW_SECTION)).toBe(NEW_SECTION);
  });

  test('writes replacement patterns literally', () => {
    expect(mergeNotes(OLD_SECTION, createSection("$& $1 $'"))).toBe(`[Callslate] Day 1\n$& $1 $'\n${MARKER}`);
  });
});

describe('formatSection', () => {
  test('escapes delimiters in the title and the body', () => {
    const section = createSection('[Callslate] x\n[callslate:p1:day:d2]', '[callslate:p2:kit:d3]');

    expect(parseSections(section)).toMatchObject([{ productionId: 'p1', itemKey: 'day:d1', text: section }]);
  });

  test('truncates a long body between characters and keeps the marker', () => {
    expect(createSection(`a${'🎬'.repeat(5000)}`)).toBe(`[Callslate] Day 1\na${'🎬'.repeat(3499)}…\n${MARKER}`);
  });
});
