import { createContext, useCallback, useContext, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';

const TOAST_DURATION_MS = 4000;
const BOTTOM_ACTION_CLEARANCE = 76;

const ToastContext = createContext(null);

/** Returns `showToast(message, action)`; the optional `action` is { label, onPress }. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState({ sequenceNumber: 0, isVisible: false });
  const showToast = useCallback((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast(({ sequenceNumber }) => ({ sequenceNumber: sequenceNumber + 1, isVisible: true, message, action }));
  }, []);
  return (
    <ToastContext value={showToast}>
      {children}
      <Snackbar
        key={toast.sequenceNumber}
        visible={toast.isVisible}
        action={toast.action}
        duration={TOAST_DURATION_MS}
        onDismiss={() => setToast((current) => ({ ...current, isVisible: false }))}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
      >
        {toast.message}
      </Snackbar>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_ACTION_CLEARANCE },
  toast: { marginHorizontal: SPACING.lg, borderRadius: RADII.control },
});
