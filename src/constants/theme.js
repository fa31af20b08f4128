import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { tile: 10, control: 14, card: 16, hero: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;

export const MAX_FONT_SCALE = 2;

/** Caps text scaling in grid cells, tiles and header titles, which have no room to wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Large variants scale less than body text, as the platforms' own do. */
export const MAX_FONT_SCALE_BY_VARIANT = { display: 1.3, title: 1.3, headline: 1.6 };

export const PAPER_COLOURS = {
  white: '#FFFFFF',
  blue: '#AED3F8',
  pink: '#F9BFD4',
  yellow: '#F9E784',
  green: '#B5E3BC',
  goldenrod: '#E6B93F',
  other: '#E4DED3',
};
export const ON_PAPER_COLOURS = { text: '#131A26', heading: '#131A2666', line: '#131A2624' };

const REGULAR = 'Inter_400Regular';
const SEMI_BOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';
const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

// Each weight is its own font family; a `fontWeight` would make Android synthesise a bolder face.
function defineVariant(fontFamily, fontSize, lineHeight, extraStyle = {}) {
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0, ...extraStyle };
}

const fonts = {
  ...configureFonts({ config: { fontFamily: REGULAR, fontWeight: 'normal', letterSpacing: 0 } }),
  labelLarge: defineVariant(SEMI_BOLD, 15, 20),
  display: defineVariant(BOLD, 52, 60, { letterSpacing: -1, ...TABULAR_FIGURES }),
  title: defineVariant(BOLD, 28, 34, { letterSpacing: -0.6 }),
  headline: defineVariant(BOLD, 22, 28, { letterSpacing: -0.4 }),
  heading: defineVariant(SEMI_BOLD, 17, 22, { letterSpacing: -0.2 }),
  time: defineVariant(REGULAR, 17, 22, TABULAR_FIGURES),
  timeStrong: defineVariant(BOLD, 17, 22, TABULAR_FIGURES),
  body: defineVariant(REGULAR, 15, 22),
  bodyStrong: defineVariant(SEMI_BOLD, 15, 21),
  caption: defineVariant(REGULAR, 13, 18),
  captionStrong: defineVariant(SEMI_BOLD, 13, 18),
  small: defineVariant(REGULAR, 12, 16),
  smallStrong: defineVariant(SEMI_BOLD, 12, 16),
  overline: defineVariant(SEMI_BOLD, 12, 16, { letterSpacing: 0.6, textTransform: 'uppercase' }),
};

const HERO_TOKENS = { onHero: '#FFFFFF', onHeroSecondary: '#C5D8F7', heroDivider: '#FFFFFF26' };

const LIGHT_TOKENS = {
  background: '#F4F6FA',
  surface: '#FFFFFF',
  selectedTab: '#FFFFFF',
  toast: '#191F29',
  text: '#131A26',
  secondaryText: '#566173',
  divider: '#E2E7EF',
  hero: '#0E2A57',
  primary: '#1461CC',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EEFD',
  onPrimaryContainer: '#0F4694',
  success: '#1B7339',
  successContainer: '#E2F4E7',
  warning: '#974C00',
  warningContainer: '#FFF0D9',
  error: '#BA2626',
  errorContainer: '#FDE9E9',
  backdrop: '#0E121880',
};

const DARK_TOKENS = {
  background: '#0E1218',
  surface: '#191F29',
  selectedTab: '#465369',
  toast: '#465369',
  text: '#E9EDF4',
  secondaryText: '#A0ABBC',
  divider: '#2A3341',
  hero: '#14366E',
  primary: '#9AC3FF',
  onPrimary: '#0A2550',
  primaryContainer: '#17335E',
  onPrimaryContainer: '#D3E4FF',
  success: '#82D69B',
  successContainer: '#14321F',
  warning: '#FFC072',
  warningContainer: '#3A2A10',
  error: '#FF9E99',
  errorContainer: '#40191A',
  backdrop: '#000000B3',
};

/** Adds `tokens` to `baseTheme`, and maps them onto the Material roles that Paper's components read. */
function createTheme(baseTheme, tokens) {
  const { surface } = tokens;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      ...HERO_TOKENS,
      ...tokens,
      onBackground: tokens.text,
      onSurface: tokens.text,
      onSurfaceVariant: tokens.secondaryText,
      surfaceVariant: tokens.divider,
      outline: tokens.divider,
      outlineVariant: tokens.divider,
      inverseSurface: tokens.toast,
      inverseOnSurface: DARK_TOKENS.text,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
    // Foreground and background pairs for chips, tiles, notices and grid cells.
    tones: {
      neutral: { foreground: tokens.secondaryText, background: tokens.divider },
      subtle: { foreground: tokens.text, background: tokens.background },
      accent: { foreground: tokens.onPrimary, background: tokens.primary },
      primary: { foreground: tokens.onPrimaryContainer, background: tokens.primaryContainer },
      success: { foreground: tokens.success, background: tokens.successContainer },
      warning: { foreground: tokens.warning, background: tokens.warningContainer },
      error: { foreground: tokens.error, background: tokens.errorContainer },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_TOKENS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_TOKENS);
