import { once } from 'es-toolkit';

/** Evaluates pdf.js on the first call, so that it costs nothing at launch. Only its legacy build runs on Hermes. */
export const loadPdfjs = once(() => {
  const { parse, stringify } = JSON;
  const { getDocument, normalizeUnicode, PDFWorker, VerbosityLevel } = require('pdfjs-dist/legacy/build/pdf.mjs');
  const { WorkerMessageHandler } = require('pdfjs-dist/legacy/build/pdf.worker.mjs');
  // The legacy build replaces both JSON functions with polyfills that would slow down the whole app.
  Object.assign(JSON, { parse, stringify });
  return { getDocument, normalizeUnicode, PDFWorker, VerbosityLevel, WorkerMessageHandler };
});
