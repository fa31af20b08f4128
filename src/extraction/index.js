export { extractSchedule } from './extractSchedule';
export { parsePage } from './parsePage';
