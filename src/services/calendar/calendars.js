import { partition } from 'es-toolkit';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendars,
  getDefaultCalendarSync,
  getSourcesSync,
  SourceType,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { AppError } from '../../domain/AppError';

const SHOOTS_CALENDAR = { title: 'Shoots', color: '#1461CC' };
const LOCAL_ACCOUNT_NAME = 'Callslate';

/** A calendar created under a Google account is removed by the next account sync, so Android's is local. */
const ANDROID_ACCOUNT = {
  name: SHOOTS_CALENDAR.title,
  ownerAccount: LOCAL_ACCOUNT_NAME,
  source: { name: LOCAL_ACCOUNT_NAME, isLocalAccount: true },
  accessLevel: CalendarAccessLevel.OWNER,
  isVisible: true,
  isSynced: true,
};

/** `isVisible` and `isSynced` are undefined on iOS. */
function isUsableCalendar({ allowsModifications, isVisible, isSynced }) {
  return allowsModifications && isVisible !== false && isSynced !== false;
}

function getIosDefaultCalendarId() {
  try {
    return getDefaultCalendarSync().id;
  } catch {
    // The phone has no default calendar.
    return null;
  }
}

export async function listCalendars() {
  // Without the entity type, iOS also demands the Reminders permission.
  const nativeCalendars = await getCalendars(EntityTypes.EVENT);
  const defaultCalendarId = Platform.OS === 'ios' ? getIosDefaultCalendarId() : null;
  return nativeCalendars.filter(isUsableCalendar).map(({ id, title, source, color, isPrimary }) => ({
    id,
    title,
    sourceName: source?.name ?? null,
    colour: color ?? null,
    isPrimary: isPrimary ?? id === defaultCalendarId,
  }));
}

/** Returns the iOS accounts that may accept a new calendar, the most likely first. Google's and Exchange refuse. */
function listIosAccounts() {
  const sources = getSourcesSync();
  const calDavSources = sources.filter(({ type }) => type === SourceType.CALDAV);
  const localSources = sources.filter(({ type }) => type === SourceType.LOCAL);
  const [iCloudSources, otherSources] = partition(calDavSources, ({ name }) => name === 'iCloud');
  return [...iCloudSources, ...otherSources, ...localSources].map(({ id }) => ({
    entityType: EntityTypes.EVENT,
    sourceId: id,
  }));
}

/** Resolves to null when `account` refuses the calendar, or accepts it and then hides it. */
async function createCalendarInAccount(account) {
  const nativeCalendar = await createCalendar({ ...SHOOTS_CALENDAR, ...account }).catch(() => null);
  return (await listCalendars()).find(({ id }) => id === nativeCalendar?.id) ?? null;
}

export async function createShootsCalendar() {
  const existingCalendar = (await listCalendars()).find(({ title }) => title === SHOOTS_CALENDAR.title);
  if (existingCalendar) return existingCalendar;

  const accounts = Platform.OS === 'ios' ? listIosAccounts() : [ANDROID_ACCOUNT];
  for (const account of accounts) {
    const calendar = await createCalendarInAccount(account);
    if (calendar) return calendar;
  }
  throw new AppError('calendar_create_refused', `No account accepted a new calendar (accountCount=${accounts.length})`);
}
