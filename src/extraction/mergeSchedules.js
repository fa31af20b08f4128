import { groupBy, omit, pick, sortBy } from 'es-toolkit';

import { LOW_CONFIDENCE } from '../constants/limits';

const CONTESTED_FIELDS = ['dayNumber', 'unitCall', 'wrap', 'unitBase'];
const SCENE_FIELDS = ['number', 'description', 'castNumbers', 'pages'];
/** The server reads the same words as Basic, so it cannot settle these doubts. */
const UNRESOLVABLE_REASONS = ['several_values', 'scan_uncertain'];
const MONTH_START_INDEX = 'yyyy-'.length;

const hasSameMonthAndDay = (first, second) =>
  first.date.slice(MONTH_START_INDEX) === second.date.slice(MONTH_START_INDEX);
const hasSameDayNumber = (first, second) => first.dayNumber !== null && first.dayNumber === second.dayNumber;

const areMainDays = (first, second) => !first.isAdvance && !second.isAdvance;

/** Strictest first, so that two days on one date each find their own partner. */
const PAIRING_RULES = [
  (first, second) => hasSameMonthAndDay(first, second) && hasSameDayNumber(first, second),
  hasSameMonthAndDay,
  hasSameDayNumber,
];
const CALL_SHEET_PAIRING_RULES = [...PAIRING_RULES, areMainDays];

/** Returns the days of a `POST /v1/extract` response in the shape of Basic's days. */
function convertServerDays({ days, scenes }) {
  const scenesByDayId = groupBy(scenes, (scene) => scene.shootDayId);
  return days.map((day) => ({
    ...omit(day, ['id', 'confidence']),
    callStatus: null,
    callOptions: [],
    scenes: scenesByDayId[day.id]?.map((scene) => pick(scene, SCENE_FIELDS)) ?? null,
  }));
}

/** Pairs the days one-to-one. `partners` maps a Basic day to its server day. */
function pairDays(basicDays, serverDays, rules) {
  const partners = new Map();
  const unpairedServerDays = [...serverDays];
  for (const isPair of rules) {
    for (const basicDay of basicDays.filter((day) => !partners.has(day))) {
      const index = unpairedServerDays.findIndex((serverDay) => isPair(basicDay, serverDay));
      if (index >= 0) partners.set(basicDay, unpairedServerDays.splice(index, 1)[0]);
    }
  }
  return { partners, unpairedServerDays };
}

/** "Not stated" ranks with a flagged value, so that a guess by the server never fills a field that Basic left empty. */
function getConfidence(day, field) {
  return day[field] === null ? LOW_CONFIDENCE : (day.evidence[field]?.confidence ?? 1);
}

/** Returns `day` with the value and the evidence of `field` taken from `sourceDay`. */
function copyField(day, sourceDay, field) {
  const evidence = { ...omit(day.evidence, [field]), ...pick(sourceDay.evidence, [field]) };
  return { ...day, [field]: sourceDay[field], evidence };
}

function isServerMoreConfident(day, serverDay, field) {
  if (UNRESOLVABLE_REASONS.includes(day.evidence[field]?.reason)) return false;
  return serverDay[field] !== null && getConfidence(serverDay, field) > getConfidence(day, field);
}

/**
 * The server reads single rows and Basic reads whole crew tables, so the server's call competes only where Basic
 * found no row for the user. A call that is only the unit call follows the merged unit call.
 */
function mergeMyCall(day, serverDay) {
  const hasBasicRow = !day.isMyCallFallback || day.callStatus !== null || day.callOptions.length > 0;
  if (!hasBasicRow && !serverDay.isMyCallFallback && isServerMoreConfident(day, serverDay, 'myCall')) {
    return { ...copyField(day, serverDay, 'myCall'), isMyCallFallback: false };
  }
  if (!day.isMyCallFallback || day.myCall === day.unitCall) return day;
  return { ...day, myCall: day.unitCall, evidence: { ...pick(serverDay.evidence, ['myCall']), ...day.evidence } };
}

function mergeDay(basicDay, serverDay) {
  const serverFields = CONTESTED_FIELDS.filter((field) => isServerMoreConfident(basicDay, serverDay, field));
  const day = serverFields.reduce((mergedDay, field) => copyField(mergedDay, serverDay, field), basicDay);
  return {
    ...mergeMyCall(day, serverDay),
    notes: basicDay.notes ?? serverDay.notes,
    scenes: serverDay.scenes ?? basicDay.scenes,
    castNumbers: serverDay.castNumbers ?? basicDay.castNumbers,
  };
}

/**
 * Basic leaves days off and stray dates out on purpose. A day that only the server found therefore joins a schedule only
 * where it is numbered and its date falls in order among Basic's numbered days.
 */
function fitsDaySequence(serverDay, basicDays) {
  const numberedDays = basicDays.filter((day) => day.dayNumber !== null);
  const isInOrder = (day) =>
    (day.dayNumber < serverDay.dayNumber && day.date < serverDay.date) ||
    (day.dayNumber > serverDay.dayNumber && day.date > serverDay.date);
  return serverDay.dayNumber !== null && numberedDays.length > 0 && numberedDays.every(isInOrder);
}

/** Merges the server's response into the Schedule that Basic read from the same PDF or from its recognised words. */
export function mergeSchedules(basicSchedule, serverResponse) {
  const basicDays = basicSchedule.isDayOutOfDays && serverResponse.days.length > 0 ? [] : basicSchedule.days;
  const hasBasicDays = basicDays.length > 0;
  const isCallSheet = basicSchedule.kind === 'call_sheet' && serverResponse.kind === 'call_sheet';
  const rules = isCallSheet ? CALL_SHEET_PAIRING_RULES : PAIRING_RULES;
  const { partners, unpairedServerDays } = pairDays(basicDays, convertServerDays(serverResponse), rules);
  const mergedDays = basicDays.map((day) => (partners.has(day) ? mergeDay(day, partners.get(day)) : day));
  const addedDays = unpairedServerDays.filter(
    (day) => !hasBasicDays || (basicSchedule.kind === 'schedule' && fitsDaySequence(day, basicDays)),
  );
  return {
    ...basicSchedule,
    ...pick(basicSchedule.colour === null ? serverResponse : basicSchedule, ['colour', 'colourName']),
    kind: hasBasicDays ? basicSchedule.kind : serverResponse.kind,
    issueDate: basicSchedule.issueDate ?? serverResponse.issueDate,
    isDateOrderAmbiguous: hasBasicDays && basicSchedule.isDateOrderAmbiguous,
    days: sortBy([...mergedDays, ...addedDays], ['date']),
  };
}
