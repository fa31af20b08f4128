import { COMPACT_MAX_FONT_SCALE } from '../constants/theme';
import { useFormats } from '../hooks/useFormats';
import { NO_BREAK_SPACE } from '../text/formats';
import { AppText } from './AppText';

/** The call time on a hero card. On a 12-hour clock, AM or PM is set smaller than the digits. */
export function LargeTime({ time }) {
  const [digits, meridiem] = useFormats().formatTime(time).split(/\s/);
  return (
    <AppText variant="display" color="onHero" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {digits}
      {meridiem && (
        <AppText variant="headline" color="onHero">
          {NO_BREAK_SPACE + meridiem}
        </AppText>
      )}
    </AppText>
  );
}
