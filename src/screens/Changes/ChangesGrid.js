import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../components/TextButton';
import { WeekGrid } from '../../components/WeekGrid';
import { SPACING } from '../../constants/theme';
import { useFormats } from '../../hooks/useFormats';
import { buildGrid } from './buildGrid';

const COLLAPSED_WEEK_COUNT = 4;

/** The weeks that an import affects. */
export function ChangesGrid({ preview }) {
  const formats = useFormats();
  const [isExpanded, setIsExpanded] = useState(false);
  const { weeks, cellByDate } = buildGrid(preview, formats);
  return (
    <WeekGrid
      weeks={isExpanded ? weeks : weeks.slice(0, COLLAPSED_WEEK_COUNT)}
      getCell={(date) => cellByDate.get(date)}
    >
      {weeks.length > COLLAPSED_WEEK_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer weeks' : `Show all ${weeks.length} weeks`}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </WeekGrid>
  );
}

const styles = StyleSheet.create({ toggle: { marginHorizontal: 0, marginBottom: -SPACING.sm } });
