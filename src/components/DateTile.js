import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { COMPACT_MAX_FONT_SCALE, RADII, SPACING } from '../constants/theme';
import { parseIsoDate } from '../domain/dates';
import { AppText } from './AppText';

export const DATE_TILE_SIZE = 46;

/** The weekday above the day of the month. */
export function DateTile({ date, isFlagged }) {
  const { colors } = useTheme();
  const localDate = parseIsoDate(date);
  return (
    <View style={[styles.tile, { backgroundColor: isFlagged ? colors.warningContainer : colors.background }]}>
      <AppText
        variant="overline"
        color="secondaryText"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.weekday}
      >
        {format(localDate, 'EEE')}
      </AppText>
      <AppText variant="timeStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {localDate.getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: DATE_TILE_SIZE,
    minHeight: DATE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
  },
  weekday: { fontSize: 11, lineHeight: 14, letterSpacing: 0.3 },
});
