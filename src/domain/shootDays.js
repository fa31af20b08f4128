import { memoize, partition, sortBy } from 'es-toolkit';
import { LOW_CONFIDENCE } from '../constants/limits';
import { EDITABLE_FIELDS, decodeScene, findSource, getValue, listEditableFields } from './storedDay';

const EVIDENCE_FIELDS = [...EDITABLE_FIELDS, 'scenes'];
const APPENDED_GROUP_LABEL = 'Extra days';

/** Returns the ShootDay (effective values, confidence, edit state) of a StoredDay. */
export const deriveShootDay = memoize(
  (day) => {
    const callValues = day[findSource(day, 'myCall')] ?? {};
    const evidence = collectEvidence(day);
    const editedFields = listEditableFields(day.manual);
    return {
      id: day.id,
      ...Object.fromEntries(EDITABLE_FIELDS.map((field) => [field, getValue(day, field)])),
      block: getBlockLabel(day),
      unit: day.unit,
      isMyCallFallback: !callValues.myCall,
      callStatus: callValues.callStatus ?? null,
      callOptions: callValues.callOptions ?? [],
      scenes: (getValue(day, 'scenes') ?? []).map(decodeScene),
      castNumbers: getValue(day, 'castNumbers') ?? [],
      confidence: Math.min(1, ...Object.values(evidence).map(({ confidence }) => confidence)),
      lowConfidenceFields: Object.keys(evidence).filter((field) => evidence[field].confidence <= LOW_CONFIDENCE),
      evidence,
      manuallyEdited: editedFields.length > 0,
      editedFields,
      isHandAdded: day.isHandAdded,
    };
  },
  { cache: new WeakMap() },
);

const deriveDayLists = memoize(
  (days) => {
    const [deletedDays, shootDays] = partition(days, (day) => day.isDeleted).map((storedDays) =>
      sortDays(storedDays.map((day) => deriveShootDay(day))),
    );
    return { deletedDays, shootDays };
  },
  { cache: new WeakMap() },
);

/** Returns the days that are not deleted, sorted. The same `production.days` gives the same array. */
export function getShootDays(production) {
  return deriveDayLists(production.days).shootDays;
}

export function getDeletedDays(production) {
  return deriveDayLists(production.days).deletedDays;
}

function sortDays(shootDays) {
  return sortBy(shootDays, ['date', (day) => day.unit ?? '', (day) => day.dayNumber ?? Infinity]);
}

function collectEvidence(day) {
  const entries = EVIDENCE_FIELDS.map((field) => [field, day[findSource(day, field)]?.evidence?.[field]]);
  return Object.fromEntries(entries.filter(([, evidence]) => evidence));
}

function getBlockLabel({ block, groupNumber }) {
  if (block !== null || groupNumber === 0) return block;
  return groupNumber === 1 ? APPENDED_GROUP_LABEL : `${APPENDED_GROUP_LABEL} ${groupNumber}`;
}
