import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { AppContext } from '../hooks/useApp';
import { FormatsContext } from '../hooks/useFormats';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { createAppStore } from '../store/createAppStore';
import { createFormats } from '../text/formats';
import { SheetHost } from './SheetHost';
import { ToastProvider } from './ToastProvider';

function createDeviceFormats(device) {
  return createFormats({ locale: device.getLocale(), uses24HourClock: device.uses24HourClock() });
}

function useDeviceFormats(device) {
  const [formats, setFormats] = useState(() => createDeviceFormats(device));
  useEffect(() => device.subscribeToForeground(() => setFormats(createDeviceFormats(device))), [device]);
  return formats;
}

function useDeviceTheme() {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const isMotionReduced = useReducedMotion();
  return useMemo(() => ({ ...theme, animation: { scale: isMotionReduced ? 0 : 1 } }), [theme, isMotionReduced]);
}

export function AppProviders({ services, children }) {
  const [app] = useState(() => ({ services, store: createAppStore(services) }));
  const formats = useDeviceFormats(services.device);
  const theme = useDeviceTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={app}>
          <FormatsContext value={formats}>
            <PaperProvider theme={theme}>
              <StatusBar style="auto" />
              {/* PaperProvider resets the `animation.scale` of a custom theme to 1. */}
              <ThemeProvider theme={theme}>
                <ToastProvider>
                  <SheetHost>{children}</SheetHost>
                </ToastProvider>
              </ThemeProvider>
            </PaperProvider>
          </FormatsContext>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
