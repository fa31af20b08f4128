import { tokenizeCell } from './tokens';

function listLabels(text) {
  return tokenizeCell({ text }).map(({ meaning }) => meaning.label);
}

test('gives each part of a cell its type', () => {
  const tokens = tokenizeCell({ text: 'Day 3 Mon 7 June 07:00 Quay 07700 900123' });

  expect(tokens.map(({ type }) => type)).toEqual(['term', 'number', 'date', 'time', 'word', 'contact']);
});

test('takes the longest vocabulary phrase', () => {
  expect(listLabels('EST. CAMERA WRAP')).toEqual(['cameraWrap']);
});

test('does not continue a phrase past a comma', () => {
  expect(listLabels('Camera, Wrap')).toEqual([undefined, 'wrap']);
});

test('matches whole words only', () => {
  expect(tokenizeCell({ text: 'Party' })).toMatchObject([{ type: 'word' }]);
});
