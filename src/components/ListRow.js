import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { TextButton } from './TextButton';
import { Touchable } from './Touchable';

/**
 * A row of a card or sheet: an icon tile or `leading`, a title over a description, then `children` or an `action`
 * (the props of a `TextButton`).
 */
export function ListRow({ leading, icon, tone, title, description, action, style, children, ...containerProps }) {
  const isCompact = useCompactLayout();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
        {action && isCompact && <TextButton {...action} style={styles.stackedAction} />}
      </View>
      {action && !isCompact && <TextButton {...action} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  stackedAction: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
