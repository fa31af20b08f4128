import { nativeCalendarModules } from './fakeNativeCalendar';

/** Returns the `expo` module of a development build whose native calendar modules are fakes. */
export function createExpoMock() {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) => nativeCalendarModules[name] ?? expo.requireNativeModule(name),
  };
}
