import { createApiService } from '../src/services/api';
import { createPdfTextService } from '../src/services/pdfText';
import { createStorageService } from '../src/services/storage';
import { createFakeApi } from './fakeApi';
import { createFakeAsyncStorage } from './fakeAsyncStorage';
import { createFakeBilling } from './fakeBilling';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeClock } from './fakeClock';
import { createFakeCrypto } from './fakeCrypto';
import { createFakeDevice } from './fakeDevice';
import { createFakeDocuments } from './fakeDocuments';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';

/**
 * Returns the app's services for Node: stand-ins, but for the real PDF reader. `asyncStorage` and `fakeApi` control
 * what lies beneath the real storage and API services. Screen tests add `DateTimePicker` through `overrides`.
 */
export function createFakeServices({
  now = '2027-05-24T09:00:00Z',
  timeZone,
  locale,
  platform,
  permissionStatus,
  clock = createFakeClock(now),
  asyncStorage = createFakeAsyncStorage(),
  fakeApi = createFakeApi(),
  ...overrides
} = {}) {
  return {
    clock,
    device: createFakeDevice({ platform, timeZone, locale }),
    crypto: createFakeCrypto(),
    network: createFakeNetwork(),
    calendar: createFakeCalendar({ permissionStatus }),
    notifications: createFakeNotifications({ clock, permissionStatus }),
    documents: createFakeDocuments(),
    storage: createStorageService(asyncStorage),
    pdfText: createPdfTextService(),
    api: createApiService({ baseUrl: 'https://api.callslate.test', adapter: fakeApi.adapter }),
    billing: createFakeBilling({ grantSubscription: fakeApi.grantSubscription }),
    asyncStorage,
    fakeApi,
    ...overrides,
  };
}
