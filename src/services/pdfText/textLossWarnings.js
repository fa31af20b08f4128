import { AppError } from '../../domain/AppError';

const PDFJS_MESSAGE_PATTERN = /^(Warning|Info): /;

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

/** Counts only when a page among pages of text is blank, since a damaged page dictionary can lose its content. */
const BLANK_PAGE_PATTERN = /Malformed dictionary/;

/**
 * Resolves to the result of `readText(reportBlankPage)`, or rejects with `corrupt_pdf` when pdf.js skipped text
 * meanwhile. Calls must not overlap, because pdf.js reports that only to the console. Its `stopAtErrors` option is no
 * substitute: it rejects a page for an undefined graphics state, and silently drops text in an undefined font.
 */
export async function rejectOnTextLoss(readText) {
  const messages = new Set();
  const patterns = new Set(TEXT_LOSS_PATTERNS);
  const restoreConsole = capturePdfjsMessages(messages);
  const result = await readText(() => patterns.add(BLANK_PAGE_PATTERN)).finally(restoreConsole);
  const lossMessage = [...messages].find((message) => [...patterns].some((pattern) => pattern.test(message)));
  if (lossMessage) {
    throw new AppError('corrupt_pdf', `pdf.js skipped part of the document. ${lossMessage}`);
  }
  return result;
}

/** Adds what pdf.js logs to `messages`, instead of printing it, until the returned function is called. */
function capturePdfjsMessages(messages) {
  const originalMethods = { info: console.info, warn: console.warn };
  for (const [name, log] of Object.entries(originalMethods)) {
    console[name] = (message, ...details) =>
      PDFJS_MESSAGE_PATTERN.test(String(message)) ? messages.add(message) : log(message, ...details);
  }
  return () => Object.assign(console, originalMethods);
}
