import { createItem, createPage } from '../../dev/testing/positionedText';
import { buildRows } from './rows';

function readCellTexts(page) {
  return buildRows(page).map(({ cells }) => cells.map(({ text }) => text));
}

function readItems(items) {
  return readCellTexts(createPage('', { extraItems: items }));
}

test('orders cells by position, not by drawing order', () => {
  const items = [createItem('Wrap', 0, 20), createItem('07:00', 100, 0), createItem('Call', 0, 1)];

  expect(readItems(items)).toEqual([['Call', '07:00'], ['Wrap']]);
});

test('joins single OCR words into cells', () => {
  const page = createPage('Unit Call: 07:00     Wrap: 18:00', { isScan: true });

  expect(readCellTexts(page)).toEqual([['Unit Call: 07:00', 'Wrap: 18:00']]);
});

test('joins a superscript ordinal to its number', () => {
  const items = [createItem('15', 0, 10), createItem('TH', 10, 10, { height: 6.5 }), createItem('JUNE', 23, 10)];

  expect(readItems(items)).toEqual([['15TH JUNE']]);
});

test('joins a range whose dash stands apart', () => {
  expect(readCellTexts(createPage('0700  -  1800'))).toEqual([['0700 - 1800']]);
});

test('keeps one copy of overprinted text', () => {
  expect(readItems([createItem('Day 1', 0, 0), createItem('Day 1', 0.4, 0)])).toEqual([['Day 1']]);
});

test('keeps a repeated digit that is drawn as two items', () => {
  expect(readItems([createItem('1', 0, 0), createItem('1', 5, 0)])).toEqual([['11']]);
});

test('closes up a letter-spaced heading', () => {
  expect(readItems([createItem('C A M E R A', 0, 0)])).toEqual([['CAMERA']]);
});

test.each([
  ['a tilted watermark', { angle: 45 }],
  ['a hidden row', { height: 0.5 }],
  ['an item without a position', { x: NaN }],
])('drops %s', (_, overrides) => {
  expect(readItems([createItem('04:00', 0, 0, overrides)])).toEqual([]);
});
