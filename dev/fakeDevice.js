import { createEmitter } from './createEmitter';

/** Returns a device service that records what the app asks of the operating system. */
export function createFakeDevice({ platform = 'ios', timeZone = 'Europe/London', locale = 'en-GB' } = {}) {
  const settings = { timeZone, locale, uses24HourClock: true };
  const foregroundEmitter = createEmitter();
  const calls = [];
  const createRecorder = (method) => async (value) => {
    calls.push({ method, value });
  };

  return {
    platform,
    getTimeZone: () => settings.timeZone,
    getLocale: () => settings.locale,
    uses24HourClock: () => settings.uses24HourClock,
    getAppVersion: () => '1.0.0',
    openSettings: createRecorder('openSettings'),
    openDirections: createRecorder('openDirections'),
    shareText: createRecorder('shareText'),
    copyText: createRecorder('copyText'),
    playSuccessHaptic: createRecorder('playSuccessHaptic'),
    hideSplashScreen: createRecorder('hideSplashScreen'),
    subscribeToForeground: foregroundEmitter.subscribe,

    updateSettings: (changes) => Object.assign(settings, changes),
    enterForeground: foregroundEmitter.emit,
    /** Returns the argument of each call to `method`, oldest first. */
    getCalls: (method) => calls.filter((call) => call.method === method).map((call) => call.value),
  };
}
