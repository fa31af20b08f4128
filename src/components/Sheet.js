import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { useSheetRegistration } from './SheetHost';

/** A modal panel at the bottom of the screen. `children` scroll, and supply their own horizontal padding. */
export function Sheet({ isVisible, title, message, onDismiss, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // On iOS Paper nests this style in a view that takes its height from the content, so a percentage would clip it.
  const maxHeight = useWindowDimensions().height - insets.top - SPACING.xxl;
  const navigation = useContext(NavigationContext);
  useSheetRegistration(isVisible);

  // A portal stays above every screen, including one that a notification tap opens.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', onDismiss) : undefined),
    [isVisible, navigation, onDismiss],
  );

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={[styles.sheet, { maxHeight, backgroundColor: colors.surface }]}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <View style={styles.header}>
            <AppText role="heading" variant="headline" style={styles.title}>
              {title}
            </AppText>
            <IconAction icon="close" label="Close" color="secondaryText" onPress={onDismiss} />
          </View>
          <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}>
            {Boolean(message) && (
              <AppText color="secondaryText" style={styles.message}>
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.hero, borderTopRightRadius: RADII.hero },
  dialog: { flexShrink: 1 },
  header: { flexDirection: 'row', paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  title: { flex: 1, paddingVertical: SPACING.sm },
  message: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
