import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useAppState } from '../hooks/useApp';
import { useDeviceEvents } from '../hooks/useDeviceEvents';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ProductionFormScreen } from '../screens/ProductionForm/ProductionFormScreen';
import { ProductionsScreen } from '../screens/Productions/ProductionsScreen';
import { DepartmentScreen } from '../screens/Settings/DepartmentScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';

const Stack = createStackNavigator();

export function AppNavigator() {
  const { animation, colors, dark: isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const hasOnboarded = useAppState((state) => state.profile.hasOnboarded);
  useDeviceEvents();

  const screenOptions = {
    headerShown: false,
    animation: animation.scale === 0 ? 'none' : undefined,
    cardStyle: { flex: 1, backgroundColor: colors.background },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={isDark ? DarkTheme : DefaultTheme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={screenOptions}>
        {hasOnboarded ? (
          <>
            <Stack.Screen name="Productions" component={ProductionsScreen} />
            <Stack.Screen name="ProductionForm" component={ProductionFormScreen} />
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
