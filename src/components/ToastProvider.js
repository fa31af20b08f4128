import { useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MAX_FONT_SCALE, RADII, SPACING } from '../constants/theme';
import { ToastContext } from '../hooks/useToast';

const TOAST_DURATION_MS = 4000;

/** Keeps the toast above a footer or a floating button. */
const BOTTOM_OFFSET = 76;

export function ToastProvider({ children }) {
  const [toast, setToast] = useState({ sequenceNumber: 0, isVisible: false });
  const controls = useMemo(
    () => ({
      showToast(message) {
        // The keyboard would cover the toast.
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibility(message);
        setToast(({ sequenceNumber }) => ({ sequenceNumber: sequenceNumber + 1, isVisible: true, message }));
      },
      hideToast: () => setToast((current) => ({ ...current, isVisible: false })),
    }),
    [],
  );
  return (
    <ToastContext value={controls}>
      {children}
      <Snackbar
        key={toast.sequenceNumber}
        visible={toast.isVisible}
        duration={TOAST_DURATION_MS}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onDismiss={controls.hideToast}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
      >
        {toast.message}
      </Snackbar>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { marginHorizontal: SPACING.lg, borderRadius: RADII.control },
});
