import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/theme';

export function StepHeading({ title, message }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm, marginTop: SPACING.sm, marginBottom: SPACING.xs } });
