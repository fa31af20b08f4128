/**
 * Returns the phone's settings for writing dates and times. A production stores them, so that a change of either
 * does not make its next edit rewrite every event.
 */
export function readFormatSettings(device) {
  return { locale: device.getLocale(), uses24HourClock: device.uses24HourClock() };
}
