import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/IconAction';
import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { getAdvancedAccess, isSubscribed } from '../../domain/entitlement';
import { useAppState } from '../../hooks/useApp';
import { useNarrowWindow } from '../../hooks/useCompactLayout';

function selectBadgeLabel(state) {
  if (isSubscribed(state)) {
    return `${getAdvancedAccess(state).remainingCount} Advanced left`;
  }
  return state.freeSync ? 'Free sync used' : '1 free sync left';
}

export function ProductionsHeader() {
  const navigation = useNavigation();
  const badgeLabel = useAppState(selectBadgeLabel);
  const hasSubscription = useAppState(isSubscribed);
  const titleVariant = useNarrowWindow() ? 'headline' : 'title';
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant={titleVariant} style={styles.title}>
          Productions
        </AppText>
        <Touchable
          accessibilityHint={hasSubscription ? 'Shows your subscription' : 'Shows the subscription plans'}
          onPress={() => navigation.navigate(hasSubscription ? 'Settings' : 'Paywall')}
          style={styles.badge}
        >
          <StatusChip label={badgeLabel} />
        </Touchable>
      </View>
      <IconAction icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.xs, padding: 6, paddingLeft: SPACING.lg },
  titleRow: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  title: { paddingVertical: SPACING.xs },
  badge: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADII.hero },
});
