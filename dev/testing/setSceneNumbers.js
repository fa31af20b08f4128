import { pick } from 'es-toolkit';
import { createWeekdays } from './scheduleDays';

const UNSTATED_VALUES = {
  block: null,
  unit: null,
  unitCall: null,
  myCall: null,
  wrap: null,
  unitBase: null,
  notes: null,
};

/** Makes `fakeApi` answer with the first days of `createWeekdays`, each with its list of `sceneNumbersByDay`. */
export function setSceneNumbers(fakeApi, sceneNumbersByDay) {
  const days = createWeekdays(sceneNumbersByDay.length).map((day, index) => ({
    ...UNSTATED_VALUES,
    ...pick(day, ['date', 'dayNumber']),
    id: `day-${day.dayNumber}`,
    isAdvance: false,
    castNumbers: [],
    evidence: {},
    scenes: sceneNumbersByDay[index].map((number) => ({
      number,
      description: 'EXT. QUAY - DAY',
      castNumbers: [],
      pages: null,
    })),
  }));
  fakeApi.setExtractResponse({ days });
}
