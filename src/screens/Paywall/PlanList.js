import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceCard, RadioIndicator } from '../../components/ChoiceCard';
import { IconTile } from '../../components/IconTile';
import { SPACING } from '../../constants/theme';
import { useAppState } from '../../hooks/useApp';
import { PLAN_TEXTS } from './paywallText';

function PlanCard({ plan, priceText, isSelected, ...cardProps }) {
  const { title, period } = PLAN_TEXTS[plan];
  return (
    <ChoiceCard isSelected={isSelected} {...cardProps}>
      <RadioIndicator isSelected={isSelected} />
      <View style={styles.planText}>
        <View style={styles.planName}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {`Renews every ${period}`}
          </AppText>
        </View>
        <AppText variant="timeStrong">{priceText}</AppText>
      </View>
    </ChoiceCard>
  );
}

export function StoreUnavailableCard() {
  const isOnline = useAppState((state) => state.isOnline);
  return (
    <Card aria-live="polite" style={styles.statusCard}>
      <IconTile icon={isOnline ? 'store-off-outline' : 'wifi-off'} tone="warning" />
      <AppText variant="heading" style={styles.centredText}>
        {isOnline ? 'The store isn’t available' : 'Needs a connection'}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={styles.centredText}>
        You can’t subscribe right now. Your productions and calendar events stay as they are.
      </AppText>
    </Card>
  );
}

/** The radio group of `plans`, or a loading state while `plans` is null. */
export function PlanList({ plans, selectedPlan, isDisabled, onSelect }) {
  if (plans === null) {
    return (
      <Card style={styles.statusCard}>
        <ActivityIndicator aria-hidden />
        <AppText variant="caption" color="secondaryText">
          Getting prices…
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans.map(({ plan, priceText }) => (
          <PlanCard
            key={plan}
            plan={plan}
            priceText={priceText}
            isSelected={plan === selectedPlan}
            isDisabled={isDisabled}
            onPress={() => onSelect(plan)}
          />
        ))}
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.centredText}>
        Cancel any time. Your calendar events stay.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.md },
  planText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  planName: { flexShrink: 1 },
  statusCard: { minHeight: 158, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  centredText: { textAlign: 'center' },
});
