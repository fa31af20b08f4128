import { useActions } from '../hooks/useApp';
import { formatList } from '../text/formats';
import { Notice } from './Notice';

const MAX_LISTED_DAY_NUMBERS = 5;

function describeMissingDays(dayNumbers) {
  if (dayNumbers.length > MAX_LISTED_DAY_NUMBERS) {
    return `${dayNumbers.length} day numbers are missing`;
  }
  return dayNumbers.length === 1 ? `Day ${dayNumbers[0]} is missing` : `Days ${formatList(dayNumbers)} are missing`;
}

/** Warnings about the document as a whole: the order of day and month, and gaps in the day numbers. */
export function ReadingNotices({ preview, onAddDay }) {
  const { swapImportDateOrder } = useActions();
  return (
    <>
      {preview.isDateOrderAmbiguous && (
        <Notice
          icon="calendar-question"
          title="Check the dates"
          message={`This PDF’s dates can be read two ways. They’ve been read ${preview.dateOrder === 'day_first' ? 'day' : 'month'} first.`}
          actions={[{ label: 'Swap day and month', onPress: swapImportDateOrder }]}
        />
      )}
      {preview.missingDayNumbers.length > 0 && (
        <Notice
          icon="numeric"
          title={describeMissingDays(preview.missingDayNumbers)}
          message="The day numbers have a gap. Check the PDF for a day that wasn’t read."
          actions={[{ label: 'Add a missing day', onPress: onAddDay }]}
        />
      )}
    </>
  );
}
