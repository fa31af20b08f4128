import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { getShootDays } from '../../domain/shootDays';
import { getLocalDate } from '../../domain/time';
import { useActions, useAppState, useServices } from '../../hooks/useApp';
import { useSyncReport } from '../../hooks/useSyncReport';
import { useTask } from '../../hooks/useTask';
import { describeError } from '../../text/errorText';
import { formatTimeZoneName } from '../../text/formats';

function SyncBanner({ production, onResync }) {
  const navigation = useNavigation();
  const { device } = useServices();
  const { requestCalendarPermission } = useActions();
  const { canAskAgain } = useAppState((state) => state.permissions.calendar);
  const errorCode = production.syncError;
  const actionByErrorCode = {
    calendar_permission_denied: canAskAgain
      ? { label: 'Allow access', onPress: requestCalendarPermission }
      : { label: 'Open Settings', onPress: device.openSettings },
    calendar_missing: {
      label: 'Choose calendar',
      onPress: () => navigation.navigate('ProductionForm', { productionId: production.id }),
    },
  };
  const action = actionByErrorCode[errorCode] ?? { label: 'Re-sync now', onPress: onResync };
  return <Notice icon="calendar-alert" {...describeError(errorCode)} actions={[action]} />;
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
