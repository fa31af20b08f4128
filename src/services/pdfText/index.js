import { MAX_PAGE_COUNT } from '../../constants/limits';
import { AppError } from '../../domain/AppError';
import { createCharacterCounter } from './contentLimits';
import { validateFileMarkers } from './fileMarkers';
import { throwAsAppError, withPdfDocument } from './pdfDocument';
import { readPage } from './readPage';
import { validateStreams } from './validateStreams';

/** Reads positioned text from PDF bytes with pdf.js, by the same code on Hermes, in Node and in a browser. */
export function createPdfTextService() {
  return { getPageCount, readPages };
}

async function getPageCount(bytes) {
  validateFileMarkers(bytes);
  return withPdfDocument(bytes, getValidatedPageCount);
}

/** Resolves to every page of `bytes`, calling `onPage(page, pageCount)` as each one is read. */
async function readPages(bytes, { signal, onPage } = {}) {
  validateFileMarkers(bytes);
  return withPdfDocument(bytes, async (pdfDocument, reportBlankPage) => {
    const pageCount = getValidatedPageCount(pdfDocument);
    const isEncrypted = (await pdfDocument.getPermissions().catch(throwAsAppError)) !== null;
    if (!isEncrypted) {
      await validateStreams(bytes, () => throwIfAborted(signal));
    }
    const countCharacters = createCharacterCounter();
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
      const page = await readPage(pdfDocument, pageNumber, (textRuns) => {
        throwIfAborted(signal);
        countCharacters(pageNumber, textRuns);
      }).catch(throwAsAppError);
      throwIfAborted(signal);
      pages.push(page);
      onPage?.(page, pageCount);
    }
    if (pages.some(hasText) && !pages.every(hasText)) {
      reportBlankPage();
    }
    return pages;
  });
}

function hasText(page) {
  return page.items.length > 0;
}

function getValidatedPageCount({ numPages: pageCount }) {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new AppError('too_many_pages', `pageCount=${pageCount} exceeds MAX_PAGE_COUNT=${MAX_PAGE_COUNT}`, {
      pageCount,
    });
  }
  return pageCount;
}

function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'signal was aborted while reading the PDF');
  }
}
