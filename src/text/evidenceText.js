import { FIELD_LABELS } from './dayText';
import { NO_BREAK_SPACE } from './formats';

const CALL_STATUS_MEANINGS = { 'O/C': 'O/C (on call)', 'N/C': 'N/C (no call)' };

/** By evidence reason. Each takes { department, fieldName, pageText, callStatus }. */
const EXPLANATIONS = {
  date_order_guessed: () => 'The day and month could be the other way round.',
  weekday_mismatch: ({ pageText }) => `The weekday printed ${pageText} doesn’t match this date.`,
  year_inferred: () => 'No year is printed, so check that this is the right one.',
  match_term_row: ({ pageText }) => `From your row ${pageText}.`,
  department_row: ({ department, pageText }) => `From the ${department} call ${pageText}.`,
  earliest_of_several: ({ pageText }) => `Your department has several calls ${pageText}. This is the earliest.`,
  ambiguous_row: ({ pageText }) => `Check that this row ${pageText} is yours.`,
  no_department_call: ({ department, pageText }) => `No ${department} call ${pageText}, so this is the unit call.`,
  call_not_timed: ({ callStatus, pageText }) =>
    `Your row ${pageText} says ${CALL_STATUS_MEANINGS[callStatus] ?? callStatus}, so this is the unit call.`,
  several_values: ({ fieldName, pageText }) => `There’s more than one ${fieldName} ${pageText}.`,
  weak_label: ({ fieldName, pageText }) => `The ${fieldName} isn’t clearly labelled ${pageText}.`,
  meridiem_guessed: ({ fieldName, pageText }) => `The ${fieldName} ${pageText} doesn’t say am or pm.`,
  camera_wrap: () => 'Only the camera wrap is printed, so you may finish later.',
  crew_parking: () => 'No unit base is printed, so this is crew parking.',
  first_location: () => 'No unit base is printed, so this is the first location.',
  scan_uncertain: ({ fieldName, pageText }) => `The scanned ${fieldName} ${pageText} is hard to read.`,
  carried_over: () => 'Some details are from before this day moved, and may have changed.',
};

function explainByDefault({ fieldName, pageText }) {
  return `Check the ${fieldName} ${pageText}.`;
}

/** Says in crew words where the value of `field` came from, or why it needs a check. */
export function explainEvidence(day, field, department) {
  const { reason, pageNumber } = day.evidence[field];
  const explain = EXPLANATIONS[reason] ?? explainByDefault;
  return explain({
    department: department === 'Other' ? 'personal' : department,
    fieldName: field === 'myCall' ? 'call' : (FIELD_LABELS[field] ?? field).toLowerCase(),
    pageText: pageNumber ? `on page${NO_BREAK_SPACE}${pageNumber}` : 'in the PDF',
    callStatus: day.callStatus,
  });
}
