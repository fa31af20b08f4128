import { capitalize } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppButton } from '../../components/AppButton';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressTrack } from '../../components/ProgressTrack';
import { SPACING } from '../../constants/theme';
import { getAdvancedAccess, isSubscribed } from '../../domain/entitlement';
import { getLocalDate } from '../../domain/time';
import { useAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useFreeSyncText } from '../../hooks/useFreeSyncText';
import { joinDetails } from '../../text/formats';

function useLastCheckedText() {
  const { formatDate } = useFormats();
  const checkedDate = useAppState((state) => getLocalDate(state.entitlement.checkedAt, state.deviceTimeZone));
  return `Last checked ${formatDate(checkedDate)}.`;
}

function SubscribedCard() {
  const { formatDate } = useFormats();
  const plan = useAppState((state) => state.entitlement.plan);
  const { status, remainingCount, limit, resetDate } = useAppState(useShallow(getAdvancedAccess));
  const lastCheckedText = useLastCheckedText();
  const usedCount = limit - remainingCount;
  return (
    <CardGroup>
      <ListRow
        icon="check-decagram"
        tone="accent"
        title="Callslate Pro"
        description={joinDetails(`${capitalize(plan)} plan`, 'Unlimited productions')}
      />
      <View>
        <ListRow
          icon="cloud-outline"
          title="Advanced extractions"
          description={joinDetails(`${usedCount} of ${limit} used`, resetDate && `Resets ${formatDate(resetDate)}`)}
        />
        <ProgressTrack fraction={limit > 0 ? usedCount / limit : 1} style={styles.inset} />
      </View>
      {status === 'offline' && (
        <ListRow
          icon="wifi-off"
          tone="warning"
          title="You’re offline"
          description={`${lastCheckedText} Pro works for 7 days without a connection.`}
        />
      )}
    </CardGroup>
  );
}

/** The server last reported a subscription, but too long ago to rely on. */
function ExpiredCacheCard() {
  const lastCheckedText = useLastCheckedText();
  return (
    <CardGroup>
      <ListRow
        icon="wifi-off"
        tone="warning"
        title="Callslate Pro needs a connection"
        description={`${lastCheckedText} Open Callslate with signal to confirm your subscription.`}
      />
    </CardGroup>
  );
}

function FreePlanCard({ onOpenPaywall }) {
  const freeSyncText = useFreeSyncText();
  return (
    <CardGroup>
      <View>
        <ListRow
          icon="movie-open-outline"
          title="Free plan"
          description={freeSyncText ?? 'Your first production syncs free, with all its revisions.'}
        />
        <AppButton label="See Callslate Pro" variant="secondary" onPress={onOpenPaywall} style={styles.inset} />
      </View>
    </CardGroup>
  );
}

export function SubscriptionCard({ onOpenPaywall }) {
  const hasSubscription = useAppState(isSubscribed);
  const wasSubscribed = useAppState((state) => Boolean(state.entitlement?.active));
  if (hasSubscription) {
    return <SubscribedCard />;
  }
  return wasSubscribed ? <ExpiredCacheCard /> : <FreePlanCard onOpenPaywall={onOpenPaywall} />;
}

const styles = StyleSheet.create({ inset: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg } });
