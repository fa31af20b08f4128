import { format } from 'date-fns/format';
import { compact } from 'es-toolkit';

import { parseIsoDate } from '../../src/domain/dates';
import { CENTRED_STYLE, createGap, createRow, createTable, createText, TITLE_STYLE } from './blocks';

const DEPARTMENT_COLUMN_COUNT = 6;

/** Returns the title, a line such as "BLUE SHOOTING SCHEDULE – BLOCK 2 – 2ND UNIT", and the issue date. */
export function createHeader({ title = 'Harbour Lights', colour, documentName, block, unit, issueDate }) {
  const subtitle = compact([compact([colour, documentName]).join(' '), block, unit]).join(' – ');
  return compact([
    createText(title.toUpperCase(), TITLE_STYLE),
    createText(subtitle.toUpperCase(), { ...TITLE_STYLE, fontSize: 11 }),
    issueDate && createText(`Issued ${formatDate(issueDate, 'd MMMM yyyy')}`, CENTRED_STYLE),
    createGap(),
  ]);
}

/** Returns, for example, "DAY 1 – Monday 7 June 2027". */
export function formatDayHeading({ date, dayNumber }) {
  return compact([dayNumber && `DAY ${dayNumber}`, formatDate(date, 'EEEE d MMMM yyyy')]).join(' – ');
}

/** Returns the blocks for whichever of its values `day` states. */
export function createDayDetails({ unitCall, wrap, unitBase, departmentCalls, scenes, notes }) {
  const labelledValues = compact([
    unitCall && `Unit Call: ${unitCall}`,
    wrap && `Wrap: ${wrap}`,
    unitBase && `Unit Base: ${unitBase}`,
  ]);
  const calls = Object.entries(departmentCalls ?? {}).map(([department, time]) => `${department} ${time}`);
  const callWidths = Array(Math.max(calls.length, DEPARTMENT_COLUMN_COUNT)).fill(1);
  return compact([
    labelledValues.length > 0 && createRow(labelledValues, { font: 'bold' }),
    calls.length > 0 && createRow(calls, { widths: callWidths, hasBorder: false }),
    scenes?.length > 0 && createSceneTable(scenes),
    notes && createRow([`Notes: ${notes}`]),
    createGap(),
  ]);
}

export function formatDate(isoDate, pattern) {
  return format(parseIsoDate(isoDate), pattern);
}

function createSceneTable(scenes) {
  const rows = scenes.map(({ number, description, castNumbers, pages }) => [
    number,
    description ?? 'INT. STUDIO - DAY',
    (castNumbers ?? []).join(', '),
    pages ?? '',
  ]);
  return createTable([['SCENE', 'SET / DESCRIPTION', 'CAST', 'PAGES'], ...rows], { widths: [1, 7, 2, 1], fontSize: 8 });
}
