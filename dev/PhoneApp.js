import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '../App';
import { createServices } from '../src/services/createServices';
import { createFakeBilling, createServerGrant } from './fakeBilling';
import { getDevServerUrl } from './getDevServerUrl';

preventAutoHideAsync();

const apiBaseUrl = getDevServerUrl(new URL(`http://${Constants.expoConfig.hostUri}`).hostname);
const services = {
  ...createServices(apiBaseUrl),
  billing: createFakeBilling({ grantSubscription: createServerGrant(apiBaseUrl) }),
};

/** The app with the phone's real services, except for billing. */
export function PhoneApp() {
  return <App services={services} />;
}
