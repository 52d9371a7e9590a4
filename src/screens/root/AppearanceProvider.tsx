import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LocalizationContext } from '@/contexts/LocalizationContext';
import { PaletteContext, useSchemePalette } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettingsStore } from '@/contexts/settingsStore';
import { createLocalization } from '@/lang/localization';
import type { Palette } from '@/theme';

/** Applies the theme and language preferences to the screens and to the system's views. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const { theme, language } = useSettingsStore((settings) => settings.preferences);
  const palette = useSchemePalette();
  const navigationTheme = useMemo(() => createNavigationTheme(palette), [palette]);
  const localization = useMemo(
    () =>
      createLocalization(language, {
        languageTags: system.getLanguageTags(),
        uses24HourClock: system.getUses24HourClock(),
      }),
    [language, system],
  );
  useEffect(() => system.setAppearance(theme, palette.page), [system, theme, palette]);

  return (
    <LocalizationContext value={localization}>
      <PaletteContext value={palette}>
        <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
        <ThemeProvider value={navigationTheme}>
          <SafeAreaProvider>{children}</SafeAreaProvider>
        </ThemeProvider>
      </PaletteContext>
    </LocalizationContext>
  );
}

function createNavigationTheme({ scheme, page, text }: Palette): Theme {
  const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...theme,
    colors: { ...theme.colors, background: page, card: page, primary: text, text },
  };
}
