import { Mutex } from 'async-mutex';

import { AppError } from '../../domain/AppError';
import { loadPdfjs } from './loadPdfjs';
import { createSameThreadPort } from './sameThreadPort';
import { rejectOnTextLoss } from './textLossWarnings';

/** A pdf.js warning does not name its document, so only one is open at a time. */
const documentMutex = new Mutex();

/** Opens `bytes`, returns the result of `readDocument(pdfDocument, reportBlankPage)`, and releases the document. */
export function withPdfDocument(bytes, readDocument) {
  return documentMutex.runExclusive(() =>
    rejectOnTextLoss((reportBlankPage) => runPdfjs(bytes, (pdfDocument) => readDocument(pdfDocument, reportBlankPage))),
  );
}

async function runPdfjs(bytes, readDocument) {
  const { getDocument, PDFWorker, VerbosityLevel, WorkerMessageHandler } = loadPdfjs();
  const port = createSameThreadPort();
  WorkerMessageHandler.initializeFromPort(port);
  const worker = new PDFWorker({ port, verbosity: VerbosityLevel.INFOS });
  const loadingTask = getDocument({
    // A view, not a copy: pdf.js refuses subclasses such as Buffer, and the port transfers nothing.
    data: new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength),
    worker,
    verbosity: VerbosityLevel.INFOS,
    disableFontFace: true,
    isOffscreenCanvasSupported: false,
    useSystemFonts: true,
    useWasm: false,
  });
  try {
    return await readDocument(await loadingTask.promise.catch(throwAsAppError));
  } finally {
    await loadingTask.destroy();
    worker.destroy();
  }
}

/** Rethrows a pdf.js rejection as `encrypted` or `corrupt_pdf`. An AppError is rethrown unchanged. */
export function throwAsAppError(error) {
  if (error instanceof AppError) {
    throw error;
  }
  const code = error.name === 'PasswordException' ? 'encrypted' : 'corrupt_pdf';
  throw new AppError(code, `pdf.js rejected the document: ${error.name}: ${error.message}`);
}
