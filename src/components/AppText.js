import { Text, useTheme } from 'react-native-paper';

/** Text in one of the theme's type variants. `color` names a theme colour. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return <Text variant={variant} style={[{ color: colors[color] }, style]} {...textProps} />;
}
