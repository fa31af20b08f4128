import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = { primary: 'accent', secondary: 'primary', destructive: 'error' };

/** A filled button. Unlike Paper's `Button`, its label wraps at large text sizes. */
export function AppButton({ label, icon, variant = 'primary', isLoading = false, isDisabled = false, onPress, style }) {
  const { foreground, background } = useTheme().tones[isDisabled ? 'neutral' : TONE_BY_VARIANT[variant]];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={foreground} />}
      {!isLoading && icon && <AppIcon name={icon} color={foreground} />}
      <AppText variant="heading" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
