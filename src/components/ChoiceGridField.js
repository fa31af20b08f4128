import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ChoiceCard } from './ChoiceCard';

/** Fits the longest label at the default text size. Larger text collapses the grid to one column. */
const MIN_OPTION_WIDTH = 140;

/** A two-column radio group bound to the react-hook-form field `name`. `options` are strings, the keys of `icons`. */
export function ChoiceGridField({ control, name, rules, label, options, icons }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { field } = useController({ control, name, rules });
  const optionWidthStyle = { flexBasis: MIN_OPTION_WIDTH * fontScale };
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <ChoiceCard
          key={option}
          isSelected={option === field.value}
          onPress={() => field.onChange(option)}
          style={[styles.option, optionWidthStyle]}
        >
          <AppIcon name={option === field.value ? 'check-circle' : icons[option]} color={colors.primary} />
          <AppText variant="bodyStrong" style={styles.label}>
            {option}
          </AppText>
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 0,
    borderRadius: RADII.control,
  },
  label: { flex: 1 },
});
