import { AppError } from '../../domain/AppError';
import { loadPdfjs } from './loadPdfjs';
import { createSameThreadPort } from './sameThreadPort';

const PDF_HEADER = '%PDF-';

/** PDF readers accept the header anywhere in this many leading bytes. */
const HEADER_SEARCH_BYTE_COUNT = 1024;

/** Opens `bytes`, returns the result of `readDocument(pdfDocument)`, and releases the document. */
export async function withPdfDocument(bytes, readDocument) {
  validateHeader(bytes);
  const { getDocument, PDFWorker, VerbosityLevel, WorkerMessageHandler } = loadPdfjs();
  const port = createSameThreadPort();
  WorkerMessageHandler.initializeFromPort(port);
  const worker = new PDFWorker({ port, verbosity: VerbosityLevel.ERRORS });
  const loadingTask = getDocument({
    // A view, not a copy: pdf.js refuses subclasses such as Buffer, and the port transfers nothing.
    data: new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength),
    worker,
    verbosity: VerbosityLevel.ERRORS,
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

function validateHeader(bytes) {
  const leadingText = String.fromCharCode(...bytes.subarray(0, HEADER_SEARCH_BYTE_COUNT));
  if (!leadingText.includes(PDF_HEADER)) {
    throw new AppError('not_pdf', `No ${PDF_HEADER} header in the first ${HEADER_SEARCH_BYTE_COUNT} bytes`);
  }
}
