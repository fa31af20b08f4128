import { maxBy } from 'es-toolkit';

import { convertAnnotationToItems } from './annotationItems';
import { loadPdfjs } from './loadPdfjs';

const QUARTER_TURNS = [0, 90, 180, 270];
const ASCII_PATTERN = /^[ -~]*$/;

/**
 * Resolves to `{ pageNumber, width, height, items }`, with the page turned so that most of its text is upright.
 * An item is `{ text, x, y, width, height, angle }`: points from the top left, with `y` at the top of the text,
 * `height` its font size and `angle` in anticlockwise degrees.
 * `onTextRuns` receives each batch of pdf.js text runs, and stops the read by throwing.
 */
export async function readPage(pdfDocument, pageNumber, onTextRuns) {
  const pdfPage = await pdfDocument.getPage(pageNumber);
  const textRuns = await readTextRuns(pdfPage, onTextRuns);
  const annotations = await pdfPage.getAnnotations();
  const viewport = pdfPage.getViewport({ scale: 1, rotation: findUprightRotation(textRuns, pdfPage.rotate) });
  const items = [
    ...textRuns.map((textRun) => convertTextRunToItem(textRun, viewport)),
    ...annotations.flatMap((annotation) => convertAnnotationToItems(annotation, viewport)),
  ];
  return { pageNumber, width: viewport.width, height: viewport.height, items };
}

async function readTextRuns(pdfPage, onTextRuns) {
  const reader = pdfPage.streamTextContent({ disableNormalization: true }).getReader();
  const textRuns = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    onTextRuns(result.value.items);
    textRuns.push(...result.value.items.filter((textRun) => textRun.str.trim() !== ''));
  }
  return textRuns;
}

/** A landscape table is often printed sideways without a /Rotate entry, so the text decides. A tie keeps /Rotate. */
function findUprightRotation(textRuns, declaredRotation) {
  const characterCounts = new Map();
  for (const textRun of textRuns) {
    const angle = getAngle(textRun);
    characterCounts.set(angle, (characterCounts.get(angle) ?? 0) + textRun.str.length);
  }
  return maxBy([declaredRotation, ...QUARTER_TURNS], (rotation) => characterCounts.get(rotation) ?? 0);
}

/** `transform` is a PDF matrix: entries 0 and 1 are the direction of the baseline, and 4 and 5 its start. */
function getAngle({ transform }) {
  const isUpright = transform[1] === 0 && transform[0] > 0;
  return isUpright ? 0 : normalizeAngle(Math.round((Math.atan2(transform[1], transform[0]) * 180) / Math.PI));
}

function normalizeAngle(degrees) {
  return (degrees + 360) % 360;
}

/** Expands ligatures and other compatibility characters. pdf.js would do so for every run, spaces included. */
function normalizeText(text) {
  return ASCII_PATTERN.test(text) ? text : loadPdfjs().normalizeUnicode(text);
}

function convertTextRunToItem(textRun, viewport) {
  const [x, baselineY] = viewport.convertToViewportPoint(textRun.transform[4], textRun.transform[5]);
  const height = textRun.height * viewport.userUnit;
  return {
    text: normalizeText(textRun.str),
    x,
    y: baselineY - height,
    width: textRun.width * viewport.userUnit,
    height,
    angle: normalizeAngle(getAngle(textRun) - viewport.rotation),
  };
}
