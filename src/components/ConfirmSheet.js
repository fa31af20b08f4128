import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppButton } from './AppButton';
import { Sheet } from './Sheet';
import { TextButton } from './TextButton';

/** Asks a question. `actions` are the props of one `AppButton` for each answer. */
export function ConfirmSheet({ actions, dismissLabel = 'Cancel', onDismiss, children, ...sheetProps }) {
  return (
    <Sheet onDismiss={onDismiss} {...sheetProps}>
      <View style={styles.actions}>
        {children}
        {actions.map((action) => (
          <AppButton key={action.label} {...action} />
        ))}
        <TextButton label={dismissLabel} onPress={onDismiss} style={styles.dismiss} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  dismiss: { marginHorizontal: 0 },
});
