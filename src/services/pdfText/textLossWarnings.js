import { AppError } from '../../domain/AppError';

const PDFJS_WARNING_PREFIX = 'Warning: ';

/** The warnings after which pdf.js carries on without part of the text. Its others are about harmless faults. */
const TEXT_LOSS_PATTERNS = [
  /getTextContent - ignoring errors/,
  /getContentStream - ignoring sub-stream/,
  // "Should be a stream" is a name that the page never defined, such as a logo that an editor has removed.
  /getTextContent - ignoring XObject(?!.*should be a stream)/,
  /loadFont - \w+ failed: "(FormatError|XRefEntryException)/,
  /invalid \/Pages tree/,
  /Invalid stream|Filter .* is not supported|Unterminated (hex )?string/,
  // Binary data in place of page operators. Real programs write printable mistakes, such as "NaN".
  /Unknown command ".*[^ -~]/,
];

/**
 * Resolves to the result of `readText()`, or rejects with `corrupt_pdf` when pdf.js skipped text meanwhile. Calls must
 * not overlap. pdf.js reports that only to console.warn. Its `stopAtErrors` option is no substitute: it rejects a page
 * for an undefined graphics state, and silently drops text in an undefined font.
 */
export async function rejectOnTextLoss(readText) {
  const { warn } = console;
  let lossWarning = null;
  console.warn = (message, ...details) => {
    if (!String(message).startsWith(PDFJS_WARNING_PREFIX)) {
      warn(message, ...details);
    } else if (!lossWarning && TEXT_LOSS_PATTERNS.some((pattern) => pattern.test(message))) {
      lossWarning = message;
    }
  };
  const result = await readText().finally(() => Object.assign(console, { warn }));
  if (lossWarning) {
    throw new AppError('corrupt_pdf', `pdf.js skipped part of the document. ${lossWarning}`);
  }
  return result;
}
