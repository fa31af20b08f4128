import { groupBy } from 'es-toolkit';

import { readFileNameColour } from './colours';
import { collectContent } from './content';
import { parseMatchTerms } from './crew/matchTerms';
import { buildDay } from './days';
import { decideDateOrder, formatEpochDay, resolveDates } from './resolveDates';
import { findRunningDates } from './scheduleSections';
import { findSections } from './sections';

/** An advance day further than this from its main day is misdated. */
const MAX_ADVANCE_DAY_COUNT = 45;

/**
 * Returns the Schedule that the results of parsePage describe, with the calls of `department` and `matchTerms`.
 * `today` is `yyyy-MM-dd`. `dateOrder` is the user's choice for a document whose date order is ambiguous.
 */
export function extractSchedule(
  parsedPages,
  { department, matchTerms, today, locale, fileName, dateOrder: chosenOrder },
) {
  const content = collectContent(parsedPages.filter(({ title }) => !title.isDayOutOfDays));
  const { kind, sections } = findSections(content);
  const dayDates = sections.map(({ dateHeading }) => dateHeading.date);
  const otherDates = content.headings.filter(({ date, isInScene }) => date?.year && !isInScene).map(({ date }) => date);
  const decision = decideDateOrder(dayDates, otherDates, { today, locale });
  const dateOrder = chosenOrder ?? decision.dateOrder;
  resolveDates(dayDates, dateOrder, today).forEach((date, index) => (sections[index].date = date));
  assignBlocks(sections, content.blocks, kind);

  const options = {
    department,
    matchTerms: parseMatchTerms(matchTerms),
    isDateOrderGuessed: decision.isAmbiguous && !chosenOrder,
  };
  const days = mergeRepeatedDays(sections.filter(hasUsableDate)).map((section) => ({
    ...buildDay(section, options),
    block: section.block,
    unit: content.title.unit,
  }));
  return {
    kind,
    ...(content.title.colour ?? readFileNameColour(fileName ?? '') ?? { colour: null, colourName: null }),
    issueDate: findIssueDate(content.headings, kind, dateOrder, today),
    dateOrder,
    isDateOrderAmbiguous: decision.isAmbiguous,
    hasText: parsedPages.some(({ hasText }) => hasText),
    isDayOutOfDays: days.length === 0 && parsedPages.some(({ title }) => title.isDayOutOfDays),
    days,
  };
}

function hasUsableDate({ date, mainSection }) {
  if (!date || !mainSection) {
    return Boolean(date);
  }
  const dayCount = date.epochDay - mainSection.date?.epochDay;
  return dayCount > 0 && dayCount <= MAX_ADVANCE_DAY_COUNT;
}

/** A day can be listed twice, as in a summary followed by a breakdown. Two day numbers on one date are two days. */
function mergeRepeatedDays(sections) {
  const merged = [];
  for (const sameDate of Object.values(groupBy(sections, ({ date }) => formatEpochDay(date.epochDay)))) {
    const firstNumber = sameDate.find(({ numberHeading }) => numberHeading)?.numberHeading;
    const getNumber = ({ numberHeading }) => (numberHeading ?? firstNumber)?.dayNumber;
    for (const repeats of Object.values(groupBy(sameDate, getNumber))) {
      merged.push({
        ...repeats[0],
        numberHeading: repeats[0].numberHeading ?? firstNumber,
        values: repeats.flatMap(({ values }) => values),
        crewEntries: repeats.flatMap(({ crewEntries }) => crewEntries),
      });
    }
  }
  return merged;
}

/** Sets `block` on `sections`, which are in document order. A call sheet can name its block below its date. */
function assignBlocks(sections, blocks, kind) {
  let index = kind === 'call_sheet' ? 0 : -1;
  for (const section of sections) {
    while (blocks[index + 1]?.position <= section.dateHeading.position) {
      index += 1;
    }
    const name = section.dateHeading.blockName ?? blocks[index]?.name;
    section.block = name ? `Block ${name}` : null;
  }
}

/** A call sheet's "Schedule: 12/05/27" cites another document, so only an explicit label counts there. */
function findIssueDate(headings, kind, dateOrder, today) {
  const findLabelled = (label) => headings.find(({ dateLabel }) => dateLabel === label);
  const heading =
    findLabelled('issueDate') ?? (kind === 'schedule' && (findLabelled('schedule') ?? findRunningDates(headings)[0]));
  const [date] = heading ? resolveDates([heading.date], dateOrder, today) : [];
  return date ? formatEpochDay(date.epochDay) : null;
}
