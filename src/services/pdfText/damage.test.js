import { constants, deflateSync } from 'node:zlib';

import { chunk, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { PDFName } from 'pdf-lib/cjs';

import { createPdfTextService } from '.';
import { createText } from '../../../dev/pdf/blocks';
import { createPdf } from '../../../dev/pdf/createPdf';

const pdfText = createPdfTextService();

const SECOND_DAY = 'BT /F1 10 Tf 40 700 Td (Day 2) Tj ET';
const THIRD_DAY = 'BT /F1 10 Tf 40 600 Td (Day 3) Tj ET';
const OPERATORS = `${SECOND_DAY} ${THIRD_DAY}`;
const ZLIB_DATA = deflateSync(OPERATORS);
const ALL_TEXT = 'Day 1, Day 2, Day 3';
const ASCII85_FILTERS = ['ASCII85Decode', 'FlateDecode'];

/** Resolves to a PDF with "Day 1" on its first page, and the content stream `data` as its second. */
function createTwoPagePdf(data, filter = 'FlateDecode') {
  return createPdf([[createText('Day 1')], []], {
    editDocument(pdfDocument) {
      const { context } = pdfDocument;
      const { node } = pdfDocument.getPage(1);
      node.setFontDictionary(PDFName.of('F1'), pdfDocument.embedStandardFont('Courier').ref);
      node.addContentStream(context.register(context.stream(data, { Filter: filter })));
    },
  });
}

async function createEditedPdf(pattern, replacement) {
  const source = Buffer.from(await createTwoPagePdf(ZLIB_DATA)).toString('latin1');
  expect(source).toMatch(pattern);
  return Buffer.from(source.replace(pattern, replacement), 'latin1');
}

/** Resolves to the text of `bytes`, or to the error code. */
function readOutcome(bytes) {
  return pdfText.readPages(bytes).then(
    (pages) => pages.flatMap((page) => page.items.map((item) => item.text)).join(', '),
    (error) => error.code,
  );
}

/** Pads the last group with zeros, which a zlib stream ignores. */
function encodeAscii85(bytes) {
  const values = chunk([...bytes], 4).map((group) => Buffer.concat([Buffer.from(group)], 4).readUInt32BE());
  const codes = values.flatMap((value) => range(5).map((index) => 33 + (Math.floor(value / 85 ** (4 - index)) % 85)));
  return Buffer.from([...codes, ...Buffer.from('~>')]);
}

describe('damage that loses text', () => {
  const changedTextData = Buffer.concat([deflateSync(SECOND_DAY).subarray(0, -4), ZLIB_DATA.subarray(-4)]);

  test.each([
    ['stops early', ZLIB_DATA.subarray(0, -12), 'FlateDecode'],
    ['fails its checksum', changedTextData, 'FlateDecode'],
    ['fails its checksum inside ASCII85', encodeAscii85(changedTextData), ASCII85_FILTERS],
    ['has a damaged header', Buffer.concat([Buffer.alloc(2), ZLIB_DATA.subarray(2)]), 'FlateDecode'],
    ['names an unknown filter', ZLIB_DATA, 'FlateDecodx'],
    ['has lost its filter', ZLIB_DATA, []],
    ['has a syntax error', deflateSync(`${SECOND_DAY} ) ${THIRD_DAY}`), 'FlateDecode'],
    ['has an unclosed string', deflateSync(`${SECOND_DAY} ( ${THIRD_DAY}`), 'FlateDecode'],
  ])('rejects a content stream that %s', async (_, data, filter) => {
    expect(await readOutcome(await createTwoPagePdf(data, filter))).toBe('corrupt_pdf');
  });

  test.each([
    ['a page that is missing from the page tree', /(\/Kids \[ \d+ 0 R) \d+ 0 R/, '$1'],
    ['a page dictionary that has swallowed its content', /(\/F1 \d+ 0 R\n)>>/, '$1##'],
    ['a font that has lost its name', '/BaseFont /Courier', '/BaseFonx /Courier'],
  ])('rejects %s', async (_, pattern, replacement) => {
    expect(await readOutcome(await createEditedPdf(pattern, replacement))).toBe('corrupt_pdf');
  });

  test('never returns part of the text when a byte of a content stream changes', async () => {
    const index = fc.noBias(fc.nat(ZLIB_DATA.length - 1));

    await fc.assert(
      fc.asyncProperty(index, fc.nat(255), async (offset, value) => {
        const bytes = await createTwoPagePdf(Buffer.from(ZLIB_DATA).fill(value, offset, offset + 1));
        expect([ALL_TEXT, 'corrupt_pdf']).toContain(await readOutcome(bytes));
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('faults that lose no text', () => {
  test.each([
    ['has no checksum', ZLIB_DATA.subarray(0, -4)],
    ['was flushed but not closed', deflateSync(OPERATORS, { finishFlush: constants.Z_SYNC_FLUSH })],
    ['is followed by padding', Buffer.concat([ZLIB_DATA, Buffer.alloc(100)])],
    ['uses an undefined graphics state', deflateSync(`/GS9 gs ${OPERATORS}`)],
    ['draws an undefined image', deflateSync(`/Logo Do ${OPERATORS}`)],
    ['uses an undefined font', deflateSync(OPERATORS.replace('/F1', '/F9'))],
    ['has an unknown operator', deflateSync(`NaN w ${OPERATORS}`)],
  ])('reads a content stream that %s', async (_, data) => {
    expect(await readOutcome(await createTwoPagePdf(data))).toBe(ALL_TEXT);
  });

  test.each([
    ['a wrong cross-reference offset', /startxref\n\d+/, 'startxref\n9'],
    ['a space in a font name', '/BaseFont /Courier', '/BaseFont /Cour er'],
    ['wrong stream lengths', /\/Length \d+/g, '/Length 400'],
  ])('reads a file with %s', async (_, pattern, replacement) => {
    expect(await readOutcome(await createEditedPdf(pattern, replacement))).toBe(ALL_TEXT);
  });

  test('reads an ASCII85 content stream', async () => {
    expect(await readOutcome(await createTwoPagePdf(encodeAscii85(ZLIB_DATA), ASCII85_FILTERS))).toBe(ALL_TEXT);
  });

  test('reads a blank page whose content stream is empty', async () => {
    expect(await readOutcome(await createTwoPagePdf(Buffer.alloc(0)))).toBe('Day 1');
  });
});

test('blames only the damaged one of two files that are read at once', async () => {
  const files = [await createTwoPagePdf(ZLIB_DATA, 'FlateDecodx'), await createTwoPagePdf(ZLIB_DATA)];

  expect(await Promise.all(files.map(readOutcome))).toEqual(['corrupt_pdf', ALL_TEXT]);
});

test('restores console.warn after a failed read', async () => {
  const { warn } = console;

  await readOutcome(await createTwoPagePdf(ZLIB_DATA.subarray(0, -12)));

  expect(console.warn).toBe(warn);
});
