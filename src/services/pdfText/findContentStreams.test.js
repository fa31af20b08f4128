import { findContentStreams } from './findContentStreams';

function findStreamTexts(pdfSource) {
  return findContentStreams(Buffer.from(pdfSource)).map(({ data }) => data.toString().trim());
}

test('finds a stream whose length is a reference', () => {
  expect(findStreamTexts('1 0 obj <</Length 12 0 R>> stream\r\nabc\r\nendstream endobj')).toEqual(['abc']);
});

test('reads past an end keyword inside the declared length', () => {
  expect(findStreamTexts('1 0 obj <</Length 11>> stream\na endstream\nendstream endobj')).toEqual(['a endstream']);
});

test('ignores a wrong length', () => {
  const pdfSource = '1 0 obj <</Length 20>> stream\nabc\nendstream endobj 2 0 obj <<>> stream\ndef\nendstream endobj';

  expect(findStreamTexts(pdfSource)).toEqual(['abc', 'def']);
});

test('ignores the keyword inside a title', () => {
  expect(findStreamTexts('1 0 obj <</Title (Upstream\n)>> endobj')).toEqual([]);
});

test('rejects an end keyword that closes no stream', () => {
  expect(() => findStreamTexts('1 0 obj <<>> str##m\nabc\nendstream\nendobj')).toThrow('closes no stream');
});

test('runs to the end of a truncated file', () => {
  expect(findStreamTexts('1 0 obj <</Length 900>> stream\nabc')).toEqual(['abc']);
});

test.each(['/Subtype/Image', '/Subtype /Type1C', '/Length1 3'])('skips a stream marked %s', (entry) => {
  const pdfSource = `1 0 obj <<${entry}>> stream\nabc\nendstream endobj 2 0 obj <<>> stream\ndef\nendstream endobj`;

  expect(findStreamTexts(pdfSource)).toEqual(['def']);
});
