import { groupBy, memoize, orderBy, sortBy, uniq } from 'es-toolkit';
import { getDate, getDayNumber } from '../storedDay';
import { getBlockKey, normalizeLabel } from './blocks';
import { countDaysApart, findNearestByDate } from './dateDistance';
import { listDayNumbers } from './pdfDays';

/**
 * Splits `pdfDays` into sections of one unit and one block label, each with the stored days that it may match.
 * Returns `[{ pdfDays, candidates }]`, with the candidates ascending by date.
 */
export function createSections(storedDays, pdfDays) {
  const storedCandidates = createCandidates(storedDays);
  const index = {
    byUnit: groupBy(storedCandidates, ({ day }) => normalizeLabel(day.unit)),
    byLabel: groupBy(storedCandidates, ({ day }) => getLabelKey(day)),
    byDate: groupBy(storedCandidates, ({ date }) => date),
  };
  return Object.values(groupBy(pdfDays, getLabelKey)).map((sectionDays) => {
    const candidates = listCompatibleCandidates(index, sectionDays);
    return { pdfDays: sectionDays, candidates: narrowToOneBlock(candidates, sectionDays) };
  });
}

/** Returns a candidate for each of `storedDays`, ascending by date. */
export function createCandidates(storedDays) {
  return sortCandidates(storedDays.map(createCandidate));
}

/** The ID breaks ties, so that a PDF matches the same one of two equal days each time. */
function sortCandidates(candidates) {
  return sortBy(candidates, ['date', ({ day }) => day.id]);
}

export function listCandidates(sections) {
  return uniq(uniq(sections.map((section) => section.candidates)).flat());
}

export function listSectionDays(sections) {
  return sections.flatMap((section) => section.pdfDays);
}

/** Returns the `candidates` that are on a date of `pdfDays`. */
export function filterBySharedDate(candidates, pdfDays) {
  const pdfDates = new Set(pdfDays.map((day) => day.date));
  return candidates.filter(({ dates }) => dates.some((date) => pdfDates.has(date)));
}

/** Returns the `candidates` that have both the date and the day number of one of `pdfDays`. */
export function filterByExactMatch(candidates, pdfDays) {
  const pdfKeys = new Set(pdfDays.map(getExactKey));
  return candidates.filter(({ exactKeys }) => exactKeys.some((key) => pdfKeys.has(key)));
}

export function getExactKey({ date, dayNumber }) {
  return `${date}|${dayNumber}`;
}

/** A day matches by both its edited and its imported date and number. */
function createCandidate(day) {
  const date = getDate(day);
  const dayNumber = getDayNumber(day);
  const dates = uniq([date, day.schedule.date ?? date]);
  const dayNumbers = uniq([dayNumber, day.schedule.dayNumber ?? dayNumber]);
  const exactKeys = dates.flatMap((keyDate) =>
    dayNumbers.map((keyNumber) => getExactKey({ date: keyDate, dayNumber: keyNumber })),
  );
  return { day, date, dayNumber, dates, dayNumbers, exactKeys, blockKey: getBlockKey(day) };
}

function getLabelKey({ unit, block }) {
  return `${normalizeLabel(unit)}|${normalizeLabel(block)}`;
}

function listCompatibleCandidates({ byUnit, byLabel, byDate }, sectionDays) {
  const [{ unit, block }] = sectionDays;
  if (block === null) return byUnit[normalizeLabel(unit)] ?? [];

  const unlabelled = byLabel[getLabelKey({ unit, block: null })] ?? [];
  const labelled = [
    ...(byLabel[getLabelKey({ unit, block })] ?? []),
    ...sectionDays.flatMap((pdfDay) => byDate[pdfDay.date]?.filter((other) => canRelabel(other, pdfDay)) ?? []),
  ];
  // Sections that share one array also share the work on it, which keeps a PDF of many new blocks linear in days.
  return labelled.length === 0 ? unlabelled : sortCandidates(uniq([...labelled, ...unlabelled]));
}

/** An inferred label is replaced when a PDF prints another for the same day. */
function canRelabel({ day, dayNumbers }, pdfDay) {
  const isSameUnit = normalizeLabel(day.unit) === normalizeLabel(pdfDay.unit);
  return day.isBlockInferred && isSameUnit && dayNumbers.some((number) => [null, pdfDay.dayNumber].includes(number));
}

function groupByBlock(candidates) {
  return Object.values(groupBy(candidates, ({ blockKey }) => blockKey));
}

const hasRepeatedDayNumbers = memoize(
  (candidates) => {
    const dayNumbers = groupByBlock(candidates).flatMap((block) => uniq(listDayNumbers(block)));
    return uniq(dayNumbers).length < dayNumbers.length;
  },
  { cache: new WeakMap() },
);

/** Where day numbers repeat across blocks, a number identifies a day only within one block. */
function narrowToOneBlock(candidates, sectionDays) {
  if (!hasRepeatedDayNumbers(candidates)) return candidates;
  const block = selectBlock(groupByBlock(candidates), sectionDays);
  const narrowed = new Set([...filterByExactMatch(candidates, sectionDays), ...block]);
  return candidates.filter((candidate) => narrowed.has(candidate));
}

/** Returns the block with the PDF's own label, else the one that shares most dates with it, else the nearest. */
function selectBlock(blocks, sectionDays) {
  const sameDateCandidates = new Set(filterBySharedDate(blocks.flat(), sectionDays));
  const sortedDays = sortBy(sectionDays, ['date']);
  const [{ block: label }] = sectionDays;
  const rankLabel = ([{ day }]) => Number(label !== null && normalizeLabel(day.block) === normalizeLabel(label));
  const countSharedDates = (block) => block.filter((candidate) => sameDateCandidates.has(candidate)).length;
  const getDistance = (block) =>
    Math.min(...block.map(({ date }) => countDaysApart(date, findNearestByDate(sortedDays, date).date)));

  const rankedBlocks = blocks.map((block) => ({
    block,
    labelRank: rankLabel(block),
    sharedDateCount: countSharedDates(block),
    distance: getDistance(block),
  }));
  return orderBy(rankedBlocks, ['labelRank', 'sharedDateCount', 'distance'], ['desc', 'desc', 'asc'])[0].block;
}
