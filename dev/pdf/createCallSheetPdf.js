import { chunk, groupBy } from 'es-toolkit';

import { createBanner, createColumns, createGap, createTable } from './blocks';
import { createPdf } from './createPdf';
import { createDayDetails, createHeader, formatDayHeading } from './paperworkBlocks';

const CREW_COLUMN_COUNT = 2;

/**
 * Resolves to the bytes of a call sheet. `header`, `day` and each of `advanceDays` are as in createSchedulePdf.
 * A row of `crew` is `{ department, role, name, call }`.
 */
export function createCallSheetPdf({ day, advanceDays = [], crew = [], ...header }) {
  return createPdf([
    [
      createHeader({ documentName: 'Call sheet', ...header }),
      createBanner(formatDayHeading(day)),
      createDayDetails(day),
      crew.length > 0 ? [createCrewGrid(crew), createGap()] : [],
      advanceDays.map((advanceDay) => [
        createBanner(`ADVANCE SCHEDULE – ${formatDayHeading(advanceDay)}`),
        createDayDetails(advanceDay),
      ]),
    ],
  ]);
}

function createCrewGrid(crew) {
  const sections = Object.entries(groupBy(crew, (member) => member.department)).map(([department, members]) => [
    department.toUpperCase(),
    ...members.map(({ role, name = '', call }) => [role, name, call]),
  ]);
  const tables = chunk(sections, Math.ceil(sections.length / CREW_COLUMN_COUNT)).map((columnSections) =>
    createTable([['POSITION', 'NAME', 'CALL'], ...columnSections.flat()], { widths: [3, 3, 1], fontSize: 8 }),
  );
  return createColumns(...tables);
}
