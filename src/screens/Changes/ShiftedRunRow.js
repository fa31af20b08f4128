import { useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { ListRow } from '../../components/ListRow';
import { useFormats } from '../../hooks/useFormats';
import { formatCount, joinDetails } from '../../text/formats';
import { describeShiftedRun } from './previewText';

/** Day numbers that shift together, as one row that expands into its days. */
export function ShiftedRunRow({ run, isExpanded, onToggle }) {
  const { colors } = useTheme();
  const { formatDateRange } = useFormats();
  const days = run.dayChanges.map((change) => change.after).filter(Boolean);
  const flaggedCount = days.filter((day) => day.lowConfidenceFields.length > 0).length;
  const description = joinDetails(
    days.length > 0 && `Now ${formatDateRange(days[0].date, days.at(-1).date)}`,
    flaggedCount > 0 && `${flaggedCount} to check`,
    !isExpanded && `Show ${formatCount(run.dayChanges.length, 'day')}`,
  );
  return (
    <ListRow
      icon={run.offset > 0 ? 'chevron-double-right' : 'chevron-double-left'}
      title={describeShiftedRun(run)}
      description={description}
      aria-expanded={isExpanded}
      onPress={onToggle}
    >
      <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={24} color={colors.secondaryText} />
    </ListRow>
  );
}
