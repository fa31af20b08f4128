import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { CalendarAccessNotice } from '../../components/CalendarAccessNotice';
import { CalendarSheet } from '../../components/CalendarSheet';
import { CardGroup } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { ListRow } from '../../components/ListRow';
import { usePermission } from '../../hooks/usePermission';
import { formatTimeZoneName, joinDetails } from '../../text/formats';

function CalendarRow({ control, initialCalendar, hasEvents }) {
  const { field } = useController({ control, name: 'calendar' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const calendar = field.value ?? initialCalendar;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <LinkRow
        icon="calendar-blank-outline"
        title="Calendar"
        description={calendar ? joinDetails(calendar.title, calendar.sourceName) : 'Choose a calendar'}
        onPress={openSheet}
      />
      <CalendarSheet
        message={hasEvents ? 'This production’s events move when you save.' : 'Where this production’s days go.'}
        isVisible={isSheetVisible}
        selectedId={calendar?.id}
        onSelect={field.onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** The whole row takes the touch, because a switch alone is too small a target. Screen readers find the switch. */
function KitPrepRow({ control }) {
  const { field } = useController({ control, name: 'kitPrepEnabled' });
  return (
    <ListRow
      role="none"
      accessible={false}
      icon="briefcase-outline"
      title="Kit prep reminders"
      description="Five days before each block"
      onPress={() => field.onChange(!field.value)}
    >
      <View style={styles.switch}>
        <Switch aria-label="Kit prep reminders" value={field.value} onValueChange={field.onChange} />
      </View>
    </ListRow>
  );
}

/** The calendar, kit prep and time zone fields. A production has no time zone before its first import. */
export function CalendarFields({ control, initialCalendar, hasEvents }) {
  const navigation = useNavigation();
  const { isGranted } = usePermission('calendar');
  const timeZone = useWatch({ control, name: 'timeZone' });
  return (
    <>
      {!isGranted && <CalendarAccessNotice />}
      <CardGroup>
        {isGranted && <CalendarRow control={control} initialCalendar={initialCalendar} hasEvents={hasEvents} />}
        <KitPrepRow control={control} />
        {timeZone && (
          <LinkRow
            icon="earth"
            title="Time zone"
            description={`${formatTimeZoneName(timeZone)} time`}
            onPress={() => navigation.navigate('TimeZone', { timeZone })}
          />
        )}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({ switch: { pointerEvents: 'none' } });
