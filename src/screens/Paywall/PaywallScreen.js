import { useIsFocused } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { CardGroup, HeroCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { getAdvancedAccess, isSubscribed } from '../../domain/entitlement';
import { useAppState } from '../../hooks/useApp';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useFreeSyncText } from '../../hooks/useFreeSyncText';
import { formatCount } from '../../text/formats';
import { describeCharge, describeReason, getSubscribeLabel, NOTICES_BY_FAILURE_CODE } from './paywallText';
import { PlanList, StoreUnavailableCard } from './PlanList';
import { usePlans } from './usePlans';
import { usePurchase } from './usePurchase';

function Benefits() {
  const advancedLimit = useAppState((state) => getAdvancedAccess(state).limit);
  return (
    <CardGroup>
      <ListRow icon="infinity" title="Unlimited productions" description="Basic imports and revisions, on your phone" />
      <ListRow
        icon="cloud-outline"
        title={
          advancedLimit > 0
            ? `${formatCount(advancedLimit, 'Advanced extraction')} a month`
            : 'Advanced extractions every month'
        }
        description="Failed ones don’t count"
      />
    </CardGroup>
  );
}

/** Closes itself once the user has a subscription, so that `usePaywall` resumes the interrupted action. */
export function PaywallScreen({ navigation, route }) {
  const { reason, productionId } = route.params ?? {};
  const isFocused = useIsFocused();
  const isCompact = useCompactLayout();
  const hasSubscription = useAppState(isSubscribed);
  const freeSyncText = useFreeSyncText();
  const production = useAppState((state) => state.productions[productionId]);
  const { plans, reloadPlans } = usePlans();
  const { pendingOperation, failureCode, hasSucceeded, startPurchase, startRestore } = usePurchase();
  const [chosenPlan, setChosenPlan] = useState(null);
  const isStoreUnavailable = plans?.length === 0;
  const sortedPlans = plans && sortBy(plans, [({ plan }) => plan !== 'annual']);
  const selectedOffer = sortedPlans?.find(({ plan }) => plan === chosenPlan) ?? sortedPlans?.[0];

  // A refusal from the server can open the Paywall while the cached entitlement is still active.
  const [hadSubscription] = useState(hasSubscription);
  const isFinished = hasSucceeded || (hasSubscription && !hadSubscription);
  useEffect(() => {
    if (isFinished && isFocused) {
      navigation.goBack();
    }
  }, [isFinished, isFocused, navigation]);

  function getPrimaryAction() {
    if (pendingOperation) {
      return { label: pendingOperation === 'purchase' ? 'Waiting for the store…' : 'Restoring…', isLoading: true };
    }
    if (failureCode === 'unconfirmed') {
      return { label: 'Check again', icon: 'refresh', onPress: startRestore };
    }
    if (isStoreUnavailable) {
      return { label: 'Try again', icon: 'refresh', onPress: reloadPlans };
    }
    return {
      label: getSubscribeLabel(reason),
      isDisabled: plans === null,
      onPress: () => startPurchase(selectedOffer.plan),
    };
  }

  const header = (
    <ScreenHeader isModal>
      <TextButton label="Restore purchases" isDisabled={pendingOperation !== null} onPress={startRestore} />
    </ScreenHeader>
  );
  // On a small phone the plans scroll out of sight, so the price is repeated beside the button.
  const footer = (
    <View style={styles.footer}>
      {failureCode && <Notice shouldAnnounce {...NOTICES_BY_FAILURE_CODE[failureCode]} />}
      {selectedOffer && failureCode !== 'unconfirmed' && (
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.charge}
        >
          {describeCharge(selectedOffer)}
        </AppText>
      )}
      <AppButton {...getPrimaryAction()} />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <HeroCard style={styles.hero}>
        <AppText variant="overline" color="onHeroSecondary">
          Callslate Pro
        </AppText>
        <AppText role="heading" variant="title" color="onHero">
          {'Every job,\nin your calendar'}
        </AppText>
        <AppText color="onHeroSecondary">{describeReason({ reason, production, freeSyncText })}</AppText>
      </HeroCard>
      {isStoreUnavailable && <StoreUnavailableCard />}
      {!isCompact && <Benefits />}
      {!isStoreUnavailable && (
        <PlanList
          plans={sortedPlans}
          selectedPlan={selectedOffer?.plan}
          isDisabled={pendingOperation !== null}
          onSelect={setChosenPlan}
        />
      )}
      {isCompact && <Benefits />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm, paddingVertical: SPACING.xl },
  footer: { gap: SPACING.sm },
  charge: { textAlign: 'center' },
});
