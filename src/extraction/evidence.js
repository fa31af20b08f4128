import { LOW_CONFIDENCE, MAX_SOURCE_TEXT_LENGTH } from '../constants/limits';
import { removeContactDetails } from './contactDetails';

/** More than the rows that a page can hold. */
const POSITIONS_PER_PAGE = 1e6;

/** Every other reason is low-confidence. */
const CONFIDENCE_BY_REASON = { match_term_row: 1, department_row: 0.9, year_inferred: 0.8 };

/** Returns a number that orders rows across the whole document. Consecutive rows of a page differ by one. */
export function getPosition(row) {
  return row.pageNumber * POSITIONS_PER_PAGE + row.index;
}

/** Records where a value was read. The first of `cells` gives the position. */
export function createSource(cells) {
  const { row } = cells[0];
  const text = cells.length === 1 ? cells[0].text : Array.from(new Set(cells), (cell) => cell.text).join(' ');
  return { pageNumber: row.pageNumber, rowIndex: row.index, position: getPosition(row), middle: row.middle, text };
}

/** `reason` is null for a value that is plainly stated. */
export function createEvidence(source, reason, confidence = getConfidence(reason)) {
  return { confidence, reason, pageNumber: source.pageNumber, sourceText: cleanText(source.text) };
}

/** Removes contact details from `text` and limits its length, so that it can be stored and shown. */
export function cleanText(text) {
  return removeContactDetails(text).slice(0, MAX_SOURCE_TEXT_LENGTH);
}

function getConfidence(reason) {
  return reason === null ? 1 : (CONFIDENCE_BY_REASON[reason] ?? LOW_CONFIDENCE);
}
