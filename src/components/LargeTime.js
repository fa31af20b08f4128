import { useTheme } from 'react-native-paper';
import { MAX_FONT_SCALE_BY_VARIANT } from '../constants/theme';
import { useFormats } from '../hooks/useFormats';
import { NO_BREAK_SPACE } from '../text/formats';
import { AppText } from './AppText';

/** The call time on a hero card. On a 12-hour clock, AM or PM is set smaller than the digits. */
export function LargeTime({ time }) {
  const [digits, meridiem] = useFormats().formatTime(time).split(NO_BREAK_SPACE);
  // Android applies the line height of nested text to the whole line, so a smaller one would clip the digits.
  const { lineHeight } = useTheme().fonts.display;
  return (
    <AppText variant="display" color="onHero">
      {digits}
      {meridiem && (
        <AppText
          variant="headline"
          color="onHero"
          maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT.display}
          style={{ lineHeight }}
        >
          {NO_BREAK_SPACE + meridiem}
        </AppText>
      )}
    </AppText>
  );
}
