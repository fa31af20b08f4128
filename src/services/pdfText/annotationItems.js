/** Text and choice fields. */
const TEXT_FIELD_TYPES = ['Tx', 'Ch'];

/** Used where a field leaves its font size to the viewer. */
const DEFAULT_FONT_SIZE = 10;

/** pdf.js does not measure annotation text, so its width is estimated from this share of the font size. */
const AVERAGE_CHARACTER_WIDTH = 0.5;

/** Returns one item for each line that someone typed into a form field or a text box. Neither is page text. */
export function convertAnnotationToItems(annotation, viewport) {
  const lines = getTypedLines(annotation)
    .map((line) => line.trim())
    .filter((line) => line !== '');
  if (lines.length === 0) {
    return [];
  }
  const box = convertToViewportBox(annotation.rect, viewport);
  const fontSize = Math.min(annotation.defaultAppearanceData?.fontSize || DEFAULT_FONT_SIZE, box.height / lines.length);
  const isSingleLineField = annotation.subtype === 'Widget' && !annotation.multiLine;
  const top = isSingleLineField ? box.y + (box.height - fontSize) / 2 : box.y;
  // textAlignment is 0 (left), 1 (centre) or 2 (right).
  const leftMarginShare = (annotation.textAlignment ?? 0) / 2;

  return lines.map((text, lineIndex) => {
    const width = Math.min(box.width, text.length * fontSize * AVERAGE_CHARACTER_WIDTH);
    const x = box.x + (box.width - width) * leftMarginShare;
    return { text, x, y: top + lineIndex * fontSize, width, height: fontSize, angle: 0 };
  });
}

function getTypedLines({ subtype, fieldType, fieldValue, contentsObj, hidden }) {
  if (subtype === 'FreeText') {
    return splitLines(contentsObj.str);
  }
  if (TEXT_FIELD_TYPES.includes(fieldType) && !hidden) {
    // A choice field's value is an array.
    return [fieldValue ?? []].flat().flatMap(splitLines);
  }
  return [];
}

function splitLines(text) {
  return text.split(/[\r\n]+/);
}

function convertToViewportBox([left, bottom, right, top], viewport) {
  const [startX, startY] = viewport.convertToViewportPoint(left, top);
  const [endX, endY] = viewport.convertToViewportPoint(right, bottom);
  return {
    x: Math.min(startX, endX),
    y: Math.min(startY, endY),
    width: Math.abs(endX - startX),
    height: Math.abs(endY - startY),
  };
}
