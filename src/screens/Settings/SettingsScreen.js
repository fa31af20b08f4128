import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SPACING } from '../../constants/theme';
import { useAppState, useServices } from '../../hooks/useApp';
import { joinDetails } from '../../text/formats';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { DefaultCalendarRow, InstallIdRow, PermissionRow } from './DeviceRows';
import { ReminderTimeRow } from './ReminderTimeRow';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen({ navigation }) {
  const { device } = useServices();
  const { department, matchTerms } = useAppState((state) => state.profile);
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SubscriptionCard onOpenPaywall={() => navigation.navigate('Paywall')} />

      <SectionLabel>Your calls</SectionLabel>
      <CardGroup>
        <LinkRow
          icon="badge-account-outline"
          title="Department"
          description={joinDetails(department, matchTerms.join(', '))}
          onPress={() => navigation.navigate('Department')}
        />
        <DefaultCalendarRow />
        <ReminderTimeRow />
      </CardGroup>

      <SectionLabel>Permissions</SectionLabel>
      <CardGroup>
        <PermissionRow
          permissionName="calendar"
          icon="calendar-check-outline"
          title="Calendar access"
          deniedDescription={device.platform === 'ios' ? 'Allow Full Access to sync' : 'Allow it to sync'}
        />
        <PermissionRow
          permissionName="notifications"
          icon="bell-outline"
          title="Notifications"
          deniedDescription="Kit prep is in your calendar only"
        />
      </CardGroup>

      <SectionLabel>Your data</SectionLabel>
      <CardGroup>
        <InstallIdRow />
        <DeleteAllDataRow />
      </CardGroup>

      <AppText variant="caption" color="secondaryText" style={styles.version}>
        {`Callslate ${device.getAppVersion()}`}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: SPACING.sm, textAlign: 'center' } });
