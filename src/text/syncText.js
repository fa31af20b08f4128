import { describeError } from './errorText';
import { formatCount, formatList } from './formats';

/** Says what a sync did: "2 calendar events added and 1 removed". */
export function describeSyncResult({ error, createdCount, updatedCount, deletedCount }) {
  if (error) {
    const { title, message } = describeError(error);
    return `${title}. ${message}`;
  }
  const parts = Object.entries({ added: createdCount, updated: updatedCount, removed: deletedCount })
    .filter(([, count]) => count > 0)
    .map(([verb, count], index) => `${index === 0 ? formatCount(count, 'calendar event') : count} ${verb}`);
  return parts.length > 0 ? formatList(parts) : 'Your calendar is up to date';
}
