import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiService } from './api';
import { createBillingService } from './billing';
import { createCalendarService } from './calendar';
import { createClockService } from './clock';
import { createCryptoService } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { createDeviceService } from './device';
import { createDocumentsService } from './documents';
import { createNetworkService } from './network';
import { createNotificationsService } from './notifications';
import { createPdfTextService } from './pdfText';
import { createStorageService } from './storage';

/** Returns one adapter for each system outside the app. */
export function createServices(apiBaseUrl) {
  const device = createDeviceService();
  return {
    clock: createClockService(),
    device,
    crypto: createCryptoService(),
    network: createNetworkService(),
    calendar: createCalendarService(device),
    notifications: createNotificationsService(),
    documents: createDocumentsService(),
    DateTimePicker,
    storage: createStorageService(AsyncStorage),
    pdfText: createPdfTextService(),
    api: createApiService({ baseUrl: apiBaseUrl }),
    billing: createBillingService(),
  };
}
