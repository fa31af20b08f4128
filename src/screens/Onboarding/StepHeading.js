import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../constants/theme';

export function StepHeading({ title, message }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm, marginTop: SPACING.sm, marginBottom: SPACING.xs } });
