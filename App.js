import { AppProviders } from './src/components/AppProviders';
import { AppNavigator } from './src/navigation/AppNavigator';
import { LaunchGate } from './src/screens/Launch/LaunchGate';

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <LaunchGate>
        <AppNavigator />
      </LaunchGate>
    </AppProviders>
  );
}
