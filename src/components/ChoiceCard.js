import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

/** One option of a radio group, as a card that lays its children out in a row. */
export function ChoiceCard({ isSelected, style, ...touchableProps }) {
  const { colors } = useTheme();
  const selectionStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, selectionStyle, style]}
      {...touchableProps}
    />
  );
}

export function RadioIndicator({ isSelected }) {
  const { colors } = useTheme();
  return isSelected ? (
    <AppIcon name="radiobox-marked" size={24} color={colors.primary} />
  ) : (
    <AppIcon name="radiobox-blank" size={24} color={colors.secondaryText} />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
