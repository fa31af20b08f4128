import { range } from 'es-toolkit';
import { degrees, PDFString } from 'pdf-lib';

import { createPdfTextService } from '.';
import { readFixture } from '../../../dev/fixtures/readFixture';
import { createText } from '../../../dev/pdf/blocks';
import { createPdf } from '../../../dev/pdf/createPdf';

const pdfText = createPdfTextService();
const builtInStringify = JSON.stringify;

const CALL_SHEET_LINES = [
  'CALL SHEET',
  'Day 1 - Monday 7 June 2027',
  'Unit Call: 07:00',
  'Wrap: 18:00',
  'Unit Base: Mill Road',
  'Camera 06:30',
];

/** Resolves to the text items of a 600 by 800 point page that `drawPage(page)` fills. */
async function readDrawnItems(drawPage) {
  const editDocument = (pdfDocument) => drawPage(pdfDocument.getPage(0));
  const [page] = await pdfText.readPages(await createPdf([[]], { paperSize: [600, 800], editDocument }));
  return page.items;
}

function addTextField(page, text, options) {
  const field = page.doc.getForm().createTextField('field');
  field.addToPage(page, { x: 100, y: 660, width: 200, height: 40, borderWidth: 0, ...options });
  field.setFontSize(10);
  field.setText(text);
  return field;
}

function createRepeatedPdf(pageCount, blocks = [createText('Unit Call')]) {
  return createPdf(range(pageCount).map(() => blocks));
}

describe('positioned text', () => {
  test('measures an item from the top left of the page', async () => {
    const items = await readDrawnItems((page) => page.drawText('0700', { x: 40, y: 700, size: 10 }));

    expect(items).toEqual([{ text: '0700', x: 40, y: 90, width: expect.closeTo(22.24), height: 10, angle: 0 }]);
  });

  test('reports the angle of a watermark', async () => {
    const items = await readDrawnItems((page) => page.drawText('DRAFT', { x: 200, y: 200, rotate: degrees(45) }));

    expect(items).toMatchObject([{ text: 'DRAFT', angle: 45 }]);
  });

  test.each(['text-layer-rotated-page', 'text-layer-sideways-text'])('turns %s upright', async (name) => {
    const [page] = await pdfText.readPages(readFixture(name).bytes);

    expect(page.items[0]).toMatchObject({ text: 'CALL SHEET', x: 40, y: 50, angle: 0 });
  });

  test('reads a PDF that has only an owner password', async () => {
    const [page] = await pdfText.readPages(readFixture('text-layer-owner-password').bytes);

    expect(page.items.map((item) => item.text)).toEqual(CALL_SHEET_LINES);
  });

  test('returns no items for a scan', async () => {
    const pages = await pdfText.readPages(readFixture('scan').bytes);

    expect(pages).toMatchObject([{ pageNumber: 1, items: [] }]);
  });
});

describe('annotations', () => {
  test('centres the value of a form field vertically', async () => {
    const items = await readDrawnItems((page) => addTextField(page, '07:00'));

    expect(items).toEqual([{ text: '07:00', x: 100, y: 115, width: 25, height: 10, angle: 0 }]);
  });

  test('returns one item for each line of a multi-line field', async () => {
    const items = await readDrawnItems((page) => addTextField(page, 'Mill Road\nPenryn').enableMultiline());

    expect(items).toMatchObject([
      { text: 'Mill Road', y: 100 },
      { text: 'Penryn', y: 110 },
    ]);
  });

  test('ignores a hidden field', async () => {
    const items = await readDrawnItems((page) => addTextField(page, '05:00', { hidden: true }));

    expect(items).toEqual([]);
  });

  test('reads a text box that was typed onto the page', async () => {
    const textBox = { Subtype: 'FreeText', Rect: [100, 680, 300, 700], Contents: PDFString.of('Camera 06:00') };

    const items = await readDrawnItems(({ node, doc }) =>
      node.addAnnot(doc.context.register(doc.context.obj(textBox))),
    );

    expect(items).toMatchObject([{ text: 'Camera 06:00', x: 100, y: 100 }]);
  });
});

describe('limits and errors', () => {
  test.each([
    ['empty', 'not_pdf'],
    ['not-a-pdf', 'not_pdf'],
    ['truncated', 'corrupt_pdf'],
    ['encrypted', 'encrypted'],
    ['too-many-pages', 'too_many_pages'],
    ['too-much-text', 'too_much_content'],
    ['compression-bomb', 'too_much_content'],
  ])('rejects %s.pdf with %s', async (name, code) => {
    await expect(pdfText.readPages(readFixture(`unreadable/${name}`).bytes)).rejects.toMatchObject({ code });
  });

  test('rejects a file that is cut off after an earlier end marker', async () => {
    const bytes = Buffer.concat([await createRepeatedPdf(1), Buffer.from('\n9 0 obj <</Length 900>> stream\nBT')]);

    await expect(pdfText.readPages(bytes)).rejects.toMatchObject({ code: 'corrupt_pdf' });
  });

  test('accepts padding around the file', async () => {
    const bytes = Buffer.concat([Buffer.from('\r\n'), await createRepeatedPdf(1), Buffer.alloc(8000)]);

    expect(await pdfText.getPageCount(bytes)).toBe(1);
  });

  test('accepts exactly 60 pages', async () => {
    expect(await pdfText.getPageCount(await createRepeatedPdf(60))).toBe(60);
  });

  test('rejects pages that are each within the character limit but together exceed it', async () => {
    const bytes = await createRepeatedPdf(26, [createText(`${'x'.repeat(1000)}\n`.repeat(40))]);

    await expect(pdfText.readPages(bytes)).rejects.toThrow('documentCharacterCount');
  });
});

describe('progress and cancellation', () => {
  test('reports each page with the page count', async () => {
    const onPage = jest.fn();

    await pdfText.readPages(await createRepeatedPdf(2), { onPage });

    expect(onPage.mock.calls).toMatchObject([
      [{ pageNumber: 1 }, 2],
      [{ pageNumber: 2 }, 2],
    ]);
  });

  test('stops with cancelled once the signal is aborted', async () => {
    const controller = new AbortController();
    const onPage = jest.fn(() => controller.abort());

    const reading = pdfText.readPages(await createRepeatedPdf(3), { signal: controller.signal, onPage });

    await expect(reading).rejects.toMatchObject({ code: 'cancelled' });
    expect(onPage).toHaveBeenCalledTimes(1);
  });
});

describe('side effects', () => {
  test('leaves the bytes unchanged', async () => {
    const { bytes } = readFixture('text-layer-owner-password');

    await pdfText.readPages(bytes);

    expect(bytes).toEqual(readFixture('text-layer-owner-password').bytes);
  });

  test('keeps the built-in JSON.stringify', async () => {
    await pdfText.readPages(await createRepeatedPdf(1));

    expect(JSON.stringify).toBe(builtInStringify);
  });
});
