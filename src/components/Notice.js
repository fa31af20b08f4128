import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const ICON_BY_TONE = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/**
 * A banner that says what happened. `actions` ([{ label, onPress }]) offer the next step. With `shouldAnnounce`, a screen
 * reader speaks `title` when it appears.
 */
export function Notice({
  tone = 'warning',
  icon = ICON_BY_TONE[tone],
  title,
  message,
  actions = [],
  shouldAnnounce = tone === 'error',
}) {
  const { foreground, background } = useTheme().tones[tone];

  // iOS has no live regions.
  useEffect(() => {
    if (shouldAnnounce) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [shouldAnnounce, title]);

  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <AppIcon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" style={{ color: foreground }}>
          {title}
        </AppText>
        {Boolean(message) && <AppText variant="caption">{message}</AppText>}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} color={tone} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
