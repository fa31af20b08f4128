import { getLocalDate, getLocalTime } from '../../domain/time';
import { useAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { formatRelativeDate } from '../../text/formats';

/** Returns `formatInstant(isoInstant)`: "Today, 20:39" or "Fri 26 Feb", in the phone's time zone. */
export function useInstantFormat() {
  const { formatDate, formatTime } = useFormats();
  const timeZone = useAppState((state) => state.deviceTimeZone);
  const now = useAppState((state) => state.now);
  return function formatInstant(isoInstant) {
    const instant = new Date(isoInstant);
    const date = getLocalDate(instant, timeZone);
    const label = formatRelativeDate(date, getLocalDate(now, timeZone));
    return label ? `${label}, ${formatTime(getLocalTime(instant, timeZone))}` : formatDate(date);
  };
}
