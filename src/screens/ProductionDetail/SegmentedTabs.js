import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';

export function SegmentedTabs({ labels, selectedLabel, onSelect }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.divider }]}>
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(label)}
            style={styles.tab}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.selectedTab }]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.control },
  tab: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3, borderRadius: RADII.control },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tile + 1,
  },
});
