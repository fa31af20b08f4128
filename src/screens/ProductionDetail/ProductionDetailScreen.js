import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { IconAction } from '../../components/IconAction';
import { RevisionChip } from '../../components/RevisionChip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncStatusChip } from '../../components/SyncStatusChip';
import { SPACING } from '../../constants/theme';
import { canSyncProduction } from '../../domain/entitlement';
import { getCurrentRevision } from '../../domain/revisions/history';
import { getShootDays } from '../../domain/shootDays';
import { useActions, useAppState } from '../../hooks/useApp';
import { usePaywall } from '../../hooks/usePaywall';
import { useScreenEntity } from '../../hooks/useScreenEntity';
import { useSyncReport } from '../../hooks/useSyncReport';
import { useTask } from '../../hooks/useTask';
import { formatCount, joinDetails } from '../../text/formats';
import { ProductionBanners } from './ProductionBanners';
import { ProductionMenu } from './ProductionMenu';
import { SegmentedTabs } from './SegmentedTabs';
import { useChangeLogList } from './useChangeLogList';
import { useDayList } from './useDayList';
import { useRevisionList } from './useRevisionList';

const MAX_LARGE_TITLE_LENGTH = 36;

export function ProductionDetailScreen({ route }) {
  const production = useScreenEntity((state) => state.productions[route.params.productionId]);
  return production ? <ProductionDetail production={production} /> : null;
}

function ProductionDetail({ production }) {
  const productionId = production.id;
  const navigation = useNavigation();
  const { resyncProduction } = useActions();
  const isEntitled = useAppState((state) => canSyncProduction(state, productionId));
  const isSyncing = useAppState((state) => state.syncingProductionId === productionId);
  const openPaywall = usePaywall();
  const reportSync = useSyncReport();
  const [selectedTab, setSelectedTab] = useState('Days');
  const listByTab = {
    Days: useDayList(production),
    'Change log': useChangeLogList(production),
    'Revision history': useRevisionList(production),
  };
  const { buildRows, ...listProps } = listByTab[selectedTab];
  const dayCount = getShootDays(production).length;
  const isDraft = production.status === 'draft';

  const [resyncCalendar] = useTask(runResync);

  async function runResync() {
    const syncResult = await resyncProduction(productionId);
    if (syncResult.error === 'subscription_required') {
      openPaywall({ reason: 'sync', productionId }, resyncCalendar);
    } else {
      reportSync(syncResult);
    }
  }

  const openImport = () => navigation.navigate('Import', { productionId });

  // A draft may be read and reviewed for free; its Paywall comes at "Sync to calendar".
  function requestImport() {
    return isEntitled || isDraft ? openImport() : openPaywall({ reason: 'import', productionId }, openImport);
  }

  const header = (
    <ScreenHeader>
      {!isDraft && <IconAction icon="sync" label="Re-sync calendar" isLoading={isSyncing} onPress={resyncCalendar} />}
      <ProductionMenu production={production} />
    </ScreenHeader>
  );
  const importLabel = production.revisions.length > 0 ? 'Import revision' : 'Import schedule';
  return (
    <Screen
      header={header}
      list={{ ...listProps, data: buildRows() }}
      floatingAction={{ label: importLabel, icon: 'file-import-outline', onPress: requestImport }}
    >
      <View style={styles.title}>
        <AppText role="heading" variant={production.name.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title'}>
          {production.name}
        </AppText>
        <ChipRow>
          <RevisionChip {...getCurrentRevision(production)} />
          <SyncStatusChip production={production} hasCalendarName />
          <AppText variant="caption" color="secondaryText">
            {joinDetails(production.type, dayCount > 0 && formatCount(dayCount, 'day'))}
          </AppText>
        </ChipRow>
      </View>
      <ProductionBanners production={production} onResync={resyncCalendar} />
      <SegmentedTabs labels={Object.keys(listByTab)} selectedLabel={selectedTab} onSelect={setSelectedTab} />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { gap: SPACING.sm } });
