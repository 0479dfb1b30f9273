import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper';
import { FACES, PALETTES } from './tokens';

// Each weight is a font of its own, so none may be emboldened again.
const fonts = configureFonts({ config: { fontFamily: FACES.regular, fontWeight: '400', letterSpacing: 0 } });

const forPaper = (theme, palette) => ({
  ...theme,
  fonts,
  palette,
  colors: {
    ...theme.colors,
    primary: palette.accent,
    onPrimary: palette.onAccent,
    secondaryContainer: palette.tones.accent.tint,
    onSecondaryContainer: palette.tones.accent.ink,
    background: palette.page,
    surface: palette.card,
    onSurface: palette.ink,
    onSurfaceVariant: palette.quietInk,
    surfaceDisabled: palette.tones.neutral.tint,
    onSurfaceDisabled: palette.tones.neutral.ink,
    outline: palette.fieldEdge,
    error: palette.tones.danger.ink,
    backdrop: palette.scrim,
  },
});

const forNavigator = (theme, { accent, page, card, ink, hairline }) => ({
  ...theme,
  colors: { ...theme.colors, primary: accent, background: page, card, text: ink, border: hairline },
});

export const PAPER_THEMES = {
  light: forPaper(MD3LightTheme, PALETTES.light),
  dark: forPaper(MD3DarkTheme, PALETTES.dark),
};

export const NAVIGATOR_THEMES = {
  light: forNavigator(DefaultTheme, PALETTES.light),
  dark: forNavigator(DarkTheme, PALETTES.dark),
};
