import './preview.css';

import Ionicons from '@expo/vector-icons/Ionicons';

import { system as deviceSystem } from '@/device/system';

import type { DevHost } from '../devServices';
import { browserDialogs } from './browserDialogs';
import { simulateFontScale } from './fontScale';
import { openSqlJsDatabase } from './sqlJsDatabase';

const TAB_ICONS = ['scan', 'time', 'people', 'stats-chart'] as const;

/** Supplies what the operating system would. `preview.css` draws the system's own views. */
export function createBrowserHost(): DevHost {
  const rootStyle = document.documentElement.style;
  TAB_ICONS.forEach((icon, index) => {
    const glyph = String.fromCodePoint(Number(Ionicons.glyphMap[icon]));
    rootStyle.setProperty(`--tab-icon-${index + 1}`, `'${glyph}'`);
  });

  const query = new URLSearchParams(location.search);
  if (query.has('fontScale')) simulateFontScale(Number(query.get('fontScale')));

  return {
    scenarioNames: query.get('scenario')?.split(',') ?? [],
    openMemoryDatabase: openSqlJsDatabase,
    dialogs: browserDialogs,
    system: {
      ...deviceSystem,
      playHaptic: () => undefined,
      setKeepAwake: () => undefined,
      protectAppSwitcher: () => undefined,
      setAppearance: (scheme) =>
        rootStyle.setProperty('color-scheme', scheme === 'system' ? 'light dark' : scheme),
      openAppSettings: () =>
        browserDialogs.showAlert({
          title: 'System settings',
          message: 'On a phone, this opens the settings page for Doorlamp.',
          dismissLabel: 'OK',
        }),
    },
  };
}
