import { deflateSync } from 'node:zlib';

import { decodeAscii85, INITIAL_ADLER32, updateAdler32 } from './streamCodecs';

test.each([
  ['a whole group', '9jqo^~>', 'Man '],
  ['a short last group', '9jqo^Bla~>', 'Man is'],
  ['a group of zeros', 'z9jqo^~>', '\0\0\0\0Man '],
  ['line breaks', '9j\r\nqo^\n~>\n', 'Man '],
])('decodes ASCII85 with %s', (_, characters, expectedText) => {
  expect(Buffer.from(decodeAscii85(Buffer.from(characters))).toString()).toBe(expectedText);
});

test('computes the same checksum as zlib, chunk by chunk', () => {
  const chunks = [Buffer.alloc(10_000, 255), Buffer.from('Unit Call')];
  const expectedChecksum = deflateSync(Buffer.concat(chunks)).subarray(-4).readUInt32BE();

  expect(chunks.reduce(updateAdler32, INITIAL_ADLER32)).toBe(expectedChecksum);
});
