// Code that the browser loads imports pdf-lib/cjs, because Metro misresolves the tslib import of the ES build.
import { PageSizes, PDFDocument, StandardFonts } from 'pdf-lib/cjs';

export const US_LETTER = PageSizes.Letter;
export const A4_LANDSCAPE = [...PageSizes.A4].reverse();

const PAGE_MARGIN = 30;

/**
 * Resolves to the bytes of a PDF. Each entry of `pages` is an array of blocks (see blocks.js), drawn from the top down
 * and continued on a new page when it overflows. `editDocument(pdfDocument)` can change the pdf-lib document before it
 * is saved. The same arguments always give the same bytes.
 */
export async function createPdf(pages, { paperSize = PageSizes.A4, editDocument } = {}) {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  const fonts = {
    regular: pdfDocument.embedStandardFont(StandardFonts.Helvetica),
    bold: pdfDocument.embedStandardFont(StandardFonts.HelveticaBold),
  };
  for (const blocks of pages) {
    let page = pdfDocument.addPage(paperSize);
    let top = page.getHeight() - PAGE_MARGIN;
    for (const block of blocks.flat(Infinity)) {
      if (top - block.height < PAGE_MARGIN) {
        page = pdfDocument.addPage(paperSize);
        top = page.getHeight() - PAGE_MARGIN;
      }
      block.draw({ page, fonts, left: PAGE_MARGIN, top, width: page.getWidth() - 2 * PAGE_MARGIN });
      top -= block.height;
    }
  }
  await editDocument?.(pdfDocument);
  // The default yields through timers, which never fire in a test that fakes them.
  return pdfDocument.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
