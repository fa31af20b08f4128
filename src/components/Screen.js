import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/theme';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { AppButton } from './AppButton';

const FLOATING_BUTTON_HEIGHT = 56;

/** The rows that a list keeps mounted, in screen heights. */
const LIST_WINDOW_SIZE = 7;

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `header`, scrolling content, and either a
 * `footer` or a `floatingAction` ({ label, icon, onPress }). With `list` (FlatList props) the content is
 * virtualised and `children` scroll above its rows.
 */
export function Screen({ header, footer, floatingAction, list, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const focusedInputProps = useScrollToFocusedInput();
  const floatingButtonInset = floatingAction ? FLOATING_BUTTON_HEIGHT + SPACING.lg : 0;
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      { paddingBottom: SPACING.lg + floatingButtonInset + (footer ? 0 : insets.bottom) },
    ],
  };
  const footerStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    paddingBottom: Math.max(insets.bottom, SPACING.xs) + SPACING.sm,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {header}
      {list ? (
        <FlatList
          {...scrollProps}
          windowSize={LIST_WINDOW_SIZE}
          ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
          {...list}
        />
      ) : (
        <ScrollView {...scrollProps} {...focusedInputProps}>
          <View style={styles.stack}>{children}</View>
        </ScrollView>
      )}
      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
      {floatingAction && (
        <AppButton {...floatingAction} style={[styles.floatingButton, { bottom: insets.bottom + SPACING.lg }]} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  stack: { flexGrow: 1, gap: SPACING.md },
  listHeader: { gap: SPACING.md },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    maxWidth: '90%',
    minHeight: FLOATING_BUTTON_HEIGHT,
    paddingHorizontal: 20,
    borderRadius: RADII.hero,
    boxShadow: '0 6px 16px rgba(14, 42, 87, 0.25)',
  },
});
