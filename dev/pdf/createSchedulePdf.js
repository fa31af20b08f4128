import { createBanner } from './blocks';
import { createPdf } from './createPdf';
import { createDayDetails, createHeader, formatDayHeading } from './paperworkBlocks';

/**
 * Resolves to the bytes of a shooting schedule. `header` is `{ title, colour, documentName, block, unit, issueDate }`.
 * A day is `{ date, dayNumber, unitCall, wrap, unitBase, departmentCalls: { Camera: '06:30' }, scenes, notes }` and a
 * scene `{ number, description, castNumbers, pages }`. Only `days` and each `date` are required.
 */
export function createSchedulePdf({ days, ...header }) {
  return createPdf([
    [
      createHeader({ documentName: 'Shooting schedule', ...header }),
      days.map((day) => [createBanner(formatDayHeading(day)), createDayDetails(day)]),
    ],
  ]);
}
