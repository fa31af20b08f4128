import { parsePage } from '../extraction';

/** Resolves to the parsed pages of `bytes`. Each page is parsed as it arrives, so no step blocks the UI for long. */
export async function readPdfPages(pdfText, bytes, { signal, onProgress } = {}) {
  const parsedPages = [];
  await pdfText.readPages(bytes, {
    signal,
    onPage(page, pageCount) {
      parsedPages.push(parsePage(page));
      onProgress?.({ pageNumber: page.pageNumber, pageCount });
    },
  });
  return parsedPages;
}
