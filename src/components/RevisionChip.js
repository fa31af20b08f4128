import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, PAPER_COLOURS, ON_PAPER_COLOURS, RADII, SPACING } from '../constants/theme';
import { formatColourName } from '../text/dayText';
import { AppText } from './AppText';

/** A revision's paper colour with its name. Renders nothing when `colour` is null. */
export function RevisionChip({ colour, colourName }) {
  if (!colour) {
    return null;
  }
  return (
    <View style={[styles.chip, { backgroundColor: PAPER_COLOURS[colour] }]}>
      <AppText variant="smallStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.label}>
        {formatColourName({ colour, colourName })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: ON_PAPER_COLOURS.line,
    borderRadius: 4,
    borderTopRightRadius: RADII.tile,
  },
  label: { color: ON_PAPER_COLOURS.text },
});
