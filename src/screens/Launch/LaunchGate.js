import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Screen } from '../../components/Screen';
import { useActions, useAppState, useServices } from '../../hooks/useApp';
import { ErrorBoundary } from './ErrorBoundary';
import { LaunchErrorScreen } from './LaunchErrorScreen';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

/** Loads the fonts and the stored data behind the splash screen, then renders `children`. */
export function LaunchGate({ children }) {
  const { device } = useServices();
  const { loadApp } = useActions();
  const loadStatus = useAppState((state) => state.loadStatus);
  const loadError = useAppState((state) => state.loadError);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoading = loadStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    loadApp();
  }, [loadApp]);

  useEffect(() => {
    if (!isLoading) {
      device.hideSplashScreen();
    }
  }, [device, isLoading]);

  // The splash screen covers the first load, so this indicator is visible only during a retry.
  if (isLoading) {
    return (
      <Screen>
        <ActivityIndicator aria-label="Opening Callslate" style={styles.indicator} />
      </Screen>
    );
  }
  if (loadStatus === 'failed') {
    return <LaunchErrorScreen errorCode={loadError} onRetry={loadApp} />;
  }
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
