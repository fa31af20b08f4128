import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from './AppIcon';

export function IconTile({ icon, tone = 'primary', size = 40, isRound = false }) {
  const { colors, tones } = useTheme();
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: background }]}>
      <AppIcon name={icon} size={size / 2} color={tone === 'primary' ? colors.primary : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
