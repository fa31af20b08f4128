import { noop } from 'es-toolkit';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ToastContext } from '../hooks/useToast';

const SheetHostContext = createContext(noop);

/** Counts the calling sheet as open while `isVisible`. */
export function useSheetRegistration(isVisible) {
  const registerSheet = useContext(SheetHostContext);
  useEffect(() => (isVisible ? registerSheet() : undefined), [isVisible, registerSheet]);
}

/** Renders sheets above `children`, and hides `children` from screen readers meanwhile, which Paper's `Modal` omits. */
export function SheetHost({ children }) {
  const { hideToast } = useContext(ToastContext);
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    hideToast();
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [hideToast]);
  return (
    <SheetHostContext value={registerSheet}>
      <Portal.Host>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
