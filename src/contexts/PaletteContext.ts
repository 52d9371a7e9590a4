import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Palette, SCHEME_PALETTES } from '@/theme';

import { useSettingsStore } from './settingsStore';

/** Verdict fills, banners and the camera provide their own palette to the components on them. */
export const PaletteContext = createContext<Palette>(SCHEME_PALETTES.dark);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns the light or dark palette, by the theme preference and the system. */
export function useSchemePalette(): Palette {
  const theme = useSettingsStore((settings) => settings.preferences.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return SCHEME_PALETTES[theme === 'system' ? systemScheme : theme];
}
