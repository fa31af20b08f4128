import { maxBy, sumBy } from 'es-toolkit';

import { convertAnnotationToItems } from './annotationItems';

const QUARTER_TURNS = [0, 90, 180, 270];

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
  const reader = pdfPage.streamTextContent().getReader();
  const textRuns = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    onTextRuns(result.value.items);
    textRuns.push(...result.value.items.filter((textRun) => textRun.str.trim() !== ''));
  }
  return textRuns;
}

/** A landscape table is often printed sideways without a /Rotate entry, so the text decides. A tie keeps /Rotate. */
function findUprightRotation(textRuns, declaredRotation) {
  const angles = textRuns.map(getAngle);
  return maxBy([declaredRotation, ...QUARTER_TURNS], (rotation) =>
    sumBy(textRuns, (textRun, index) => (angles[index] === rotation ? textRun.str.length : 0)),
  );
}

function getAngle({ transform: [directionX, directionY] }) {
  return normalizeAngle(Math.round((Math.atan2(directionY, directionX) * 180) / Math.PI));
}

function normalizeAngle(degrees) {
  return (degrees + 360) % 360;
}

function convertTextRunToItem(textRun, viewport) {
  const [, , , , originX, originY] = textRun.transform;
  const [x, baselineY] = viewport.convertToViewportPoint(originX, originY);
  const height = textRun.height * viewport.userUnit;
  return {
    text: textRun.str,
    x,
    y: baselineY - height,
    width: textRun.width * viewport.userUnit,
    height,
    angle: normalizeAngle(getAngle(textRun) - viewport.rotation),
  };
}
