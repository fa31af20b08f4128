import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export function StatusChip({ label, icon, tone = 'primary', style }) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }, style]}>
      {icon && <AppIcon name={icon} size={14} color={foreground} />}
      <AppText variant="smallStrong" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.hero,
  },
  label: { flexShrink: 1 },
});
