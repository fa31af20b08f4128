import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A link-style button. A negative margin offsets its padding, so the label lines up with neighbouring text. */
export function TextButton({ label, accessibilityLabel = label, icon, color = 'primary', isDisabled, onPress, style }) {
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'secondaryText' : color;
  return (
    <Touchable aria-label={accessibilityLabel} isDisabled={isDisabled} onPress={onPress} style={[styles.button, style]}>
      {icon && <AppIcon name={icon} size={18} color={colors[labelColor]} />}
      <AppText variant="bodyStrong" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADII.tile,
  },
  label: { flexShrink: 1 },
});
