import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { createServices } from './src/services/createServices';

// App hides the splash screen once its fonts and stored data have loaded.
preventAutoHideAsync();

const services = createServices(Constants.expoConfig.extra.apiBaseUrl);

registerRootComponent(() => <App services={services} />);
