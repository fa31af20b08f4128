import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CalendarSheet } from '../../components/CalendarSheet';
import { IconAction } from '../../components/IconAction';
import { LinkRow } from '../../components/LinkRow';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/theme';
import { useActions, useAppState, useServices } from '../../hooks/useApp';
import { useDefaultCalendar } from '../../hooks/useCalendars';
import { usePermission } from '../../hooks/usePermission';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { joinDetails } from '../../text/formats';

export function DefaultCalendarRow() {
  const { updateProfile } = useActions();
  const calendar = useDefaultCalendar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [saveDefaultCalendar] = useTask(({ id }) => updateProfile({ defaultCalendarId: id }));
  return (
    <>
      <LinkRow
        icon="calendar-blank-outline"
        title="Default calendar"
        description={calendar ? joinDetails(calendar.title, calendar.sourceName) : 'Choose a calendar'}
        onPress={() => setIsSheetVisible(true)}
      />
      <CalendarSheet
        title="Default calendar"
        message="New productions start with this one."
        isVisible={isSheetVisible}
        selectedId={calendar?.id}
        onSelect={saveDefaultCalendar}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function PermissionRow({ permissionName, deniedDescription, ...rowProps }) {
  const { device } = useServices();
  const { isGranted, allowAction } = usePermission(permissionName);
  return (
    <LinkRow
      tone={isGranted ? 'success' : 'warning'}
      description={isGranted ? 'On' : joinDetails('Off', deniedDescription)}
      onPress={isGranted ? device.openSettings : allowAction.onPress}
      {...rowProps}
    />
  );
}

export function InstallIdRow() {
  const { device } = useServices();
  const showToast = useToast();
  const installId = useAppState((state) => state.profile.installId);
  const [copyInstallId] = useTask(async () => {
    await device.copyText(installId);
    showToast('Install ID copied');
  });
  return (
    <ListRow icon="lifebuoy" title="Install ID, for support" description={installId}>
      <IconAction
        icon="content-copy"
        label="Copy install ID"
        color="primary"
        size={20}
        onPress={copyInstallId}
        style={styles.copyButton}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({ copyButton: { marginRight: -SPACING.md } });
