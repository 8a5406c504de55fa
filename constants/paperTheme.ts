import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.body, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentTint,
    secondary: colors.lapis,
    background: colors.page,
    onBackground: colors.ink,
    surface: colors.card,
    onSurface: colors.ink,
    surfaceVariant: colors.track,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.page },
  },
};
