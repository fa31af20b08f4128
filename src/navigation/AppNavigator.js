import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAppState } from '../hooks/useApp';
import { useDeviceEvents } from '../hooks/useDeviceEvents';
import { ChangesScreen } from '../screens/Changes/ChangesScreen';
import { DayDetailScreen } from '../screens/DayDetail/DayDetailScreen';
import { DayFormScreen } from '../screens/DayForm/DayFormScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ProductionDetailScreen } from '../screens/ProductionDetail/ProductionDetailScreen';
import { ProductionFormScreen } from '../screens/ProductionForm/ProductionFormScreen';
import { TimeZoneScreen } from '../screens/ProductionForm/TimeZoneScreen';
import { ProductionsScreen } from '../screens/Productions/ProductionsScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { DepartmentScreen } from '../screens/Settings/DepartmentScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { useExternalRouting } from './useExternalRouting';
import { useImportLifetime } from './useImportLifetime';

const Stack = createStackNavigator();

export function AppNavigator() {
  const { animation, colors, dark: isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const hasOnboarded = useAppState((state) => state.profile.hasOnboarded);
  const updateImportSession = useImportLifetime();
  useDeviceEvents();
  useExternalRouting(navigationRef, isReady && hasOnboarded);

  const screenOptions = {
    headerShown: false,
    animation: animation.scale === 0 ? 'none' : undefined,
    // Without an animation, the default turns the back swipe off.
    gestureEnabled: Platform.OS === 'ios',
    cardStyle: { flex: 1, backgroundColor: colors.background },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={isDark ? DarkTheme : DefaultTheme}
      onReady={() => setIsReady(true)}
      onStateChange={updateImportSession}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {hasOnboarded ? (
          <>
            <Stack.Screen name="Productions" component={ProductionsScreen} />
            <Stack.Screen name="ProductionForm" component={ProductionFormScreen} />
            <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
            <Stack.Screen name="ProductionDetail" component={ProductionDetailScreen} />
            <Stack.Screen name="DayDetail" component={DayDetailScreen} />
            <Stack.Screen name="DayForm" component={DayFormScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="Changes" component={ChangesScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Department" component={DepartmentScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
