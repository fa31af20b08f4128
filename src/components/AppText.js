import { Text, useTheme } from 'react-native-paper';
import { MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT } from '../constants/theme';

/** Text in one of the theme's type variants. `color` names a theme colour. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
