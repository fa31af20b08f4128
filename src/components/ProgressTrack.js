import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../constants/theme';

/** A static bar filled to `fraction` (0 to 1). It is decorative: the caller states the figure in text. */
export function ProgressTrack({ fraction, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.divider }, style]}>
      <View style={[styles.track, { backgroundColor: colors.primary, width: `${clamp(fraction, 0, 1) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 5, borderRadius: RADII.pill } });
