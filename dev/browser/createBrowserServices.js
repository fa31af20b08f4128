import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError, getAdapter } from 'axios';

import { createApiService } from '../../src/services/api';
import { createClockService } from '../../src/services/clock';
import { createCryptoService } from '../../src/services/crypto';
import { createPdfTextService } from '../../src/services/pdfText';
import { createStorageService } from '../../src/services/storage';
import { createFakeBilling, createServerGrant } from '../fakeBilling';
import { createFakeCalendar } from '../fakeCalendar';
import { FakeDateTimePicker } from '../FakeDateTimePicker';
import { createFakeDevice } from '../fakeDevice';
import { createFakeDocuments } from '../fakeDocuments';
import { createFakeNetwork } from '../fakeNetwork';
import { createFakeNotifications } from '../fakeNotifications';
import { getDevServerUrl } from '../getDevServerUrl';
import { chooseFile, setNotice } from './systemUi';

/** Keeps the state of `standIn` in localStorage, so that it survives a reload as the phone's would. */
function persistStandIn(name, standIn) {
  const storageKey = `stand-in:${name}`;
  standIn.stateStore.setState(JSON.parse(localStorage.getItem(storageKey)) ?? {});
  standIn.stateStore.subscribe((state) => localStorage.setItem(storageKey, JSON.stringify(state)));
  return standIn;
}

function createBrowserDevice() {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
  const device = createFakeDevice({ timeZone, locale: navigator.language });
  device.updateSettings({ uses24HourClock: !hour12 });
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) device.enterForeground();
  });
  return {
    ...device,
    copyText: (text) => navigator.clipboard.writeText(text),
    openDirections: async (address) => setNotice(`On a phone, Maps opens with directions to ${address}`),
    openSettings: async () => setNotice('On a phone, Settings opens. Here, use the panel that a wide window shows.'),
    shareText: async (text) => setNotice(`On a phone, the share sheet opens with:\n${text}`),
  };
}

function createBrowserNetwork() {
  const network = createFakeNetwork();
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}

/** Returns an axios adapter that fails while `network` is switched off. */
function createNetworkAdapter(network) {
  return async function sendRequest(config) {
    if (!(await network.isOnline())) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return getAdapter('xhr')(config);
  };
}

export function createBrowserServices() {
  const baseUrl = getDevServerUrl(window.location.hostname);
  const clock = createClockService();
  const network = createBrowserNetwork();
  const permissionStatus = 'undetermined';
  return {
    clock,
    device: createBrowserDevice(),
    crypto: createCryptoService(),
    network,
    calendar: persistStandIn('calendar', createFakeCalendar({ permissionStatus })),
    notifications: persistStandIn('notifications', createFakeNotifications({ clock, permissionStatus })),
    documents: createFakeDocuments({ chooseFile }),
    DateTimePicker: FakeDateTimePicker,
    storage: createStorageService(AsyncStorage),
    pdfText: createPdfTextService(),
    api: createApiService({ baseUrl, adapter: createNetworkAdapter(network) }),
    billing: createFakeBilling({ grantSubscription: createServerGrant(baseUrl) }),
  };
}
