import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { PapersIllustration } from '../../components/PapersIllustration';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SPACING } from '../../constants/theme';
import { useAppState } from '../../hooks/useApp';
import { createAgenda } from './agenda';
import { NextCallCard } from './NextCallCard';
import { NoCallsCard } from './NoCallsCard';
import { ProductionCard } from './ProductionCard';
import { ProductionsHeader } from './ProductionsHeader';
import { WeekStrip } from './WeekStrip';

function createSectionRows(sectionLabel, progressList) {
  return progressList.map((progress, index) => ({
    key: progress.production.id,
    sectionLabel: index === 0 ? sectionLabel : null,
    progress,
  }));
}

export function ProductionsScreen({ navigation }) {
  const productions = useAppState(useShallow((state) => Object.values(state.productions)));
  const now = useAppState((state) => state.now);
  const { next, current, wrapped } = useMemo(() => createAgenda(productions, now), [productions, now]);

  const addProduction = () => navigation.navigate('ProductionForm');
  const openDay = (productionId, dayId) => navigation.navigate('DayDetail', { productionId, dayId });

  function renderRow({ item: { sectionLabel, progress } }) {
    return (
      <View style={styles.row}>
        {sectionLabel && <SectionLabel>{sectionLabel}</SectionLabel>}
        <ProductionCard
          progress={progress}
          onPress={() => navigation.navigate('ProductionDetail', { productionId: progress.production.id })}
        />
      </View>
    );
  }

  if (productions.length === 0) {
    return (
      <Screen header={<ProductionsHeader />}>
        <EmptyState
          illustration={<PapersIllustration />}
          title="No productions yet"
          message="Add a job and import its schedule PDF. Your calls go straight into your calendar."
        >
          <AppButton label="Add production" icon="plus" onPress={addProduction} style={styles.emptyAction} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={<ProductionsHeader />}
      floatingAction={{ label: 'Add', icon: 'plus', onPress: addProduction }}
      list={{
        data: [...createSectionRows('Current and upcoming', current), ...createSectionRows('Wrapped', wrapped)],
        renderItem: renderRow,
      }}
    >
      {next ? (
        <>
          <NextCallCard progress={next} onPress={() => openDay(next.production.id, next.nextDay.id)} />
          <WeekStrip productions={productions} nextDay={next.nextDay} today={next.today} onOpenDay={openDay} />
        </>
      ) : (
        <NoCallsCard />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, marginTop: SPACING.md },
  emptyAction: { marginBottom: SPACING.xxl, paddingHorizontal: SPACING.xl },
});
