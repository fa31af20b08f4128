import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import { useActions, useServices } from '../hooks/useApp';
import { useCalendars } from '../hooks/useCalendars';
import { usePermission } from '../hooks/usePermission';
import { useTask } from '../hooks/useTask';
import { describeError } from '../text/errorText';
import { CalendarAccessNotice } from './CalendarAccessNotice';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { OptionSheet } from './OptionSheet';

const SHOOTS_DESCRIPTIONS = {
  ios: 'A separate calendar, just for work',
  android: 'Stays on this phone. Google Calendar hides it until you switch its account on there.',
};

function CreateShootsRow({ onCreated }) {
  const { device } = useServices();
  const { createShootsCalendar } = useActions();
  const [error, setError] = useState(null);
  const [createCalendar] = useTask(() => createShootsCalendar().then(onCreated, setError));

  if (error) {
    return (
      <View style={styles.notice}>
        <Notice tone="error" {...describeError(error.code)} />
      </View>
    );
  }
  return (
    <>
      <Divider bold />
      <ListRow
        icon="plus"
        title="Create “Shoots”"
        description={SHOOTS_DESCRIPTIONS[device.platform]}
        onPress={createCalendar}
      />
    </>
  );
}

function createOption({ id, title, sourceName, colour }) {
  return {
    value: id,
    title,
    description: sourceName,
    leading: <View style={[styles.swatch, { backgroundColor: colour }]} />,
  };
}

/** Picks one of the phone's calendars, or creates "Shoots". `onSelect` receives the calendar. */
export function CalendarSheet({ title = 'Calendar', isVisible, selectedId, onSelect, onDismiss, ...sheetProps }) {
  const { isGranted } = usePermission('calendar');
  const calendars = useCalendars(isVisible) ?? [];
  const hasShootsCalendar = calendars.some((calendar) => calendar.title === 'Shoots');

  function selectCreatedCalendar(calendar) {
    onDismiss();
    onSelect(calendar);
  }

  return (
    <OptionSheet
      title={title}
      isVisible={isVisible}
      options={calendars.map(createOption)}
      selectedValue={selectedId}
      onSelect={(calendarId) => onSelect(calendars.find(({ id }) => id === calendarId))}
      onDismiss={onDismiss}
      {...sheetProps}
    >
      {isGranted && !hasShootsCalendar && <CreateShootsRow onCreated={selectCreatedCalendar} />}
      {!isGranted && (
        <View style={styles.notice}>
          <CalendarAccessNotice />
        </View>
      )}
    </OptionSheet>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  swatch: { width: 16, height: 16, marginHorizontal: SPACING.md, borderRadius: RADII.pill },
});
