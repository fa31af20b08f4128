import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PapersIllustration } from '../../components/PapersIllustration';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { getLatestChangeKinds } from '../../domain/revisions/history';
import { getShootDays } from '../../domain/shootDays';
import { getLocalDate } from '../../domain/time';
import { useAppState } from '../../hooks/useApp';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useFormats } from '../../hooks/useFormats';
import { formatCount, joinDetails } from '../../text/formats';
import { buildDayRows } from './buildDayRows';
import { DeletedDays } from './DeletedDays';
import { ShootDayRow } from './ShootDayRow';

/** Returns `buildRows` and the list props of the Days tab. Past days are collapsed while upcoming days remain. */
export function useDayList(production) {
  const navigation = useNavigation();
  const { formatDateRange, formatMonth } = useFormats();
  const isCompact = useCompactLayout();
  const today = useAppState((state) => getLocalDate(state.now, production.timeZone ?? state.deviceTimeZone));
  const [isPastVisible, setIsPastVisible] = useState(false);
  const days = getShootDays(production);
  const changeKinds = getLatestChangeKinds(production);
  const pastCount = days.filter((day) => day.date < today).length;
  const canCollapsePast = pastCount > 0 && pastCount < days.length;
  const productionId = production.id;

  function renderHeading({ block, startDate, endDate }, index) {
    return (
      <View style={[styles.heading, index > 0 && styles.laterHeading]}>
        <SectionLabel style={styles.headingLabel}>
          {joinDetails(block, formatDateRange(startDate, endDate))}
        </SectionLabel>
        {index === 0 && canCollapsePast && (
          <TextButton
            label={isPastVisible ? 'Hide past days' : `Show ${formatCount(pastCount, 'past day')}`}
            onPress={() => setIsPastVisible(!isPastVisible)}
          />
        )}
      </View>
    );
  }

  function renderDay({ day, isFirst, isLast, isNewMonth }) {
    return (
      <>
        {isNewMonth && <SectionLabel style={styles.month}>{formatMonth(day.date)}</SectionLabel>}
        <CardSegment isFirst={isFirst} isLast={isLast} style={isLast && styles.lastSegment}>
          <ShootDayRow productionId={productionId} day={day} today={today} changeKind={changeKinds[day.id]} />
        </CardSegment>
      </>
    );
  }

  return {
    buildRows: () => buildDayRows(days, (day) => !canCollapsePast || isPastVisible || day.date >= today),
    renderItem: ({ item, index }) => (item.day ? renderDay(item) : renderHeading(item, index)),
    ListEmptyComponent: (
      <EmptyState
        icon="calendar-blank-outline"
        illustration={isCompact ? null : <PapersIllustration />}
        title="No shoot days yet"
        message="Import the schedule PDF and your calls go straight into your calendar."
      >
        <TextButton
          icon="plus"
          label="Add a day by hand"
          onPress={() => navigation.navigate('DayForm', { productionId })}
        />
      </EmptyState>
    ),
    ListFooterComponent: <DeletedDays production={production} />,
  };
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  laterHeading: { marginTop: -SPACING.sm },
  headingLabel: { marginTop: 0, paddingVertical: SPACING.sm },
  month: { marginTop: 0, marginBottom: SPACING.md },
  lastSegment: { marginBottom: SPACING.md },
});
