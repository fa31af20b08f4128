import { MAX_FILE_BYTES } from '../../constants/limits';
import { AppError } from '../../domain/AppError';
import { readPdfPages } from '../readPdfPages';
import { getSession, throwIfAborted } from './session';

/** Checks that the session's file is a PDF within the limits, and records its page count. Resolves to its hash. */
export async function inspectFile(context, { signal, updateIfActive }) {
  const { crypto, documents, pdfText } = context.services;
  const { file, fileHash: knownHash } = getSession(context);
  if (knownHash) return knownHash;
  if (file.size > MAX_FILE_BYTES) {
    throw new AppError('file_too_large', `size=${file.size} exceeds MAX_FILE_BYTES=${MAX_FILE_BYTES}`);
  }

  const bytes = await documents.readBytes(file);
  const pageCount = await pdfText.getPageCount(bytes);
  const fileHash = await crypto.hashBytes(bytes);
  throwIfAborted(signal);
  updateIfActive({ file: { ...file, pageCount }, fileHash });
  return fileHash;
}

/** Resolves to the parsed text layer of the session's file, which is read only once. */
export async function readTextLayer(context, { signal, updateIfActive }) {
  const { documents, pdfText } = context.services;
  const { file, parsedPages: knownPages } = getSession(context);
  if (knownPages) return knownPages;

  const onProgress = (progress) => updateIfActive({ progress: { phase: 'reading', ...progress } });
  onProgress({ pageNumber: 1, pageCount: file.pageCount });
  const parsedPages = await readPdfPages(pdfText, await documents.readBytes(file), { signal, onProgress });
  throwIfAborted(signal);
  updateIfActive({ parsedPages });
  return parsedPages;
}
