import { useState } from 'react';
import { CalendarAccessNotice } from '../../components/CalendarAccessNotice';
import { CalendarSheet } from '../../components/CalendarSheet';
import { Notice } from '../../components/Notice';
import { getShootDays } from '../../domain/shootDays';
import { getLocalDate } from '../../domain/time';
import { useActions, useAppState } from '../../hooks/useApp';
import { useSyncReport } from '../../hooks/useSyncReport';
import { useTask } from '../../hooks/useTask';
import { describeError } from '../../text/errorText';
import { formatTimeZoneName } from '../../text/formats';

function CalendarBanner({ production }) {
  const { editProduction } = useActions();
  const reportSync = useSyncReport();
  const [isChoosing, setIsChoosing] = useState(false);
  const [moveToCalendar] = useTask(async (calendar) => reportSync(await editProduction(production.id, { calendar })));
  return (
    <>
      <Notice
        icon="calendar-question"
        {...describeError(production.syncError)}
        actions={[{ label: 'Choose calendar', onPress: () => setIsChoosing(true) }]}
      />
      <CalendarSheet
        isVisible={isChoosing}
        selectedId={null}
        onSelect={moveToCalendar}
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
}

function SyncBanner({ production, onResync }) {
  switch (production.syncError) {
    case 'calendar_permission_denied':
      return <CalendarAccessNotice />;
    case 'calendar_missing':
    case 'calendar_create_refused':
      return <CalendarBanner production={production} />;
    default:
      return (
        <Notice
          icon="calendar-alert"
          {...describeError(production.syncError)}
          actions={[{ label: 'Re-sync now', onPress: onResync }]}
        />
      );
  }
}

function TimeZoneBanner({ production, deviceTimeZone }) {
  const { editProduction } = useActions();
  const reportSync = useSyncReport();
  const [adoptDeviceTimeZone] = useTask(async () =>
    reportSync(await editProduction(production.id, { timeZone: deviceTimeZone })),
  );
  return (
    <Notice
      tone="primary"
      icon="earth"
      title={`Calls are in ${formatTimeZoneName(production.timeZone)} time`}
      message={`Your phone is on ${formatTimeZoneName(deviceTimeZone)} time. Switch if the shoot is where you are now.`}
      actions={[{ label: `Use ${formatTimeZoneName(deviceTimeZone)} time`, onPress: adoptDeviceTimeZone }]}
    />
  );
}

export function ProductionBanners({ production, onResync }) {
  const deviceTimeZone = useAppState((state) => state.deviceTimeZone);
  const today = useAppState((state) => getLocalDate(state.now, deviceTimeZone));
  const hasUpcomingDays = getShootDays(production).some((day) => day.date >= today);
  return (
    <>
      {production.syncError && <SyncBanner production={production} onResync={onResync} />}
      {hasUpcomingDays && production.timeZone !== deviceTimeZone && (
        <TimeZoneBanner production={production} deviceTimeZone={deviceTimeZone} />
      )}
    </>
  );
}
