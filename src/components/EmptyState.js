import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** A centred `illustration` or `icon`, a title, a message, and `children` as the next step. */
export function EmptyState({ illustration, icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconTile icon={icon} tone={tone} size={72} />}
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: { maxWidth: 320, marginBottom: SPACING.md, textAlign: 'center' },
});
