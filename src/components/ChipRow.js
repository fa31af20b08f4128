import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';

/** Lays chips and short texts out in a row that wraps. */
export function ChipRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
