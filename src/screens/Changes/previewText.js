import { formatCallDifference } from '../../text/changeText';
import { formatCount, formatList, preventLineBreaks } from '../../text/formats';

const MAX_LISTED_DATES = 2;
const DAYS_PER_WEEK = 7;
const NUMBER_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

export function countChangedDays({ counts }) {
  return counts.added + counts.removed + counts.moved + counts.changed;
}

function formatDates(dates, formats) {
  return formats.formatDateList(dates).split(' and ').map(preventLineBreaks).join(' and ');
}

function describeGainedDates(dates, formats) {
  return dates.length > MAX_LISTED_DATES
    ? `You now work ${dates.length} new dates`
    : `You now work ${formatDates(dates, formats)}`;
}

function describeFreedDates(dates, formats) {
  const subject = dates.length > MAX_LISTED_DATES ? `${dates.length} dates` : formatDates(dates, formats);
  return `${subject} ${dates.length === 1 ? 'is' : 'are'} free`;
}

function describeEarlierCalls(calls, formats) {
  if (calls.length > 1) {
    const dates =
      calls.length > MAX_LISTED_DATES
        ? `${calls.length} days`
        : formatDates(
            calls.map((call) => call.date),
            formats,
          );
    return `Your call is earlier on ${dates}`;
  }
  const [{ date, oldValue, newValue }] = calls;
  return `Your call is ${formatCallDifference(oldValue, newValue)} on ${formatDates([date], formats)}`;
}

function describeUnchangedCalendar(dayChanges) {
  const skippedCount = dayChanges.filter(({ kind }) => kind === 'skipped').length;
  if (skippedCount > 0) {
    return {
      title: skippedCount === 1 ? 'Are you on this day?' : 'Are you on these days?',
      subtitle: 'Your own days are unchanged. Pick a day to add it to your calendar.',
    };
  }
  return {
    title: 'No changes',
    subtitle: 'Your calendar stays as it is. Confirm to add this PDF to your revision history.',
  };
}

/** Returns the `title` and `subtitle` that lead a preview: dates gained, calls that got earlier, dates freed. */
export function describePreview(preview, formats) {
  const { gainedDates, earlierCalls, freedDates, counts, dayChanges } = preview;
  const changedDayCount = countChangedDays(preview);
  const conflictCount = dayChanges.filter((change) => change.conflicts.length > 0).length;
  if (changedDayCount === 0 && conflictCount === 0) {
    return describeUnchangedCalendar(dayChanges);
  }
  const defaultTitle =
    changedDayCount > 0
      ? `New details for ${formatCount(changedDayCount, 'day')}`
      : `${formatCount(conflictCount, 'day')} to check`;
  const [title = defaultTitle, ...otherSentences] = [
    gainedDates.length > 0 && describeGainedDates(gainedDates, formats),
    earlierCalls.length > 0 && describeEarlierCalls(earlierCalls, formats),
    freedDates.length > 0 && describeFreedDates(freedDates, formats),
  ].filter(Boolean);
  const sentences = [
    gainedDates.length + freedDates.length === 0 && 'Your dates are the same',
    ...otherSentences,
    counts.unchanged > 0 && preventLineBreaks(`${formatCount(counts.unchanged, 'day')} unchanged`),
  ].filter(Boolean);
  return { title, subtitle: sentences.map((sentence) => `${sentence}.`).join(' ') };
}

/** "Days 3–20 are one shoot day later". */
export function describeShiftedRun({ firstDayNumber, lastDayNumber, offset, offsetUnit }) {
  const isWholeWeeks = offsetUnit === 'day' && offset % DAYS_PER_WEEK === 0;
  const count = Math.abs(isWholeWeeks ? offset / DAYS_PER_WEEK : offset);
  const unit = isWholeWeeks ? 'week' : offsetUnit.replace('_', ' ');
  const distance = `${NUMBER_WORDS[count] ?? count} ${unit}${count === 1 ? '' : 's'}`;
  return `Days ${firstDayNumber}–${lastDayNumber} are ${distance} ${offset > 0 ? 'later' : 'earlier'}`;
}

export function describeScope({ importScope, scopeBlocks }) {
  const blocks = formatList(scopeBlocks);
  return {
    replace: `This PDF replaces ${blocks || 'your schedule'}`,
    update: 'This PDF updates only the days that it lists',
    append: `This PDF adds ${blocks || 'extra days'}`,
  }[importScope];
}

export function getConfirmLabel(preview) {
  if (preview.isScopeQuestionOpen) {
    return 'Choose one';
  }
  const openCount = preview.dayChanges
    .flatMap((change) => change.conflicts)
    .filter((conflict) => !conflict.choice).length;
  if (openCount > 0) {
    return `${formatCount(openCount, 'choice')} to make`;
  }
  const changedDayCount = countChangedDays(preview);
  return changedDayCount > 0 ? `Confirm ${formatCount(changedDayCount, 'change')}` : 'Confirm';
}
