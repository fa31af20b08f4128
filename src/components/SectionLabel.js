import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

export function SectionLabel({ style, children }) {
  return (
    <AppText role="heading" variant="overline" color="secondaryText" style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACING.sm } });
