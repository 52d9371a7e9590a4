import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/PaletteContext';

const TABS = [
  { route: 'index', labelKey: 'scan', symbol: 'viewfinder', icon: 'scan' },
  { route: 'log', labelKey: 'log', symbol: 'clock.fill', icon: 'time' },
  { route: 'lists', labelKey: 'lists', symbol: 'person.2.fill', icon: 'people' },
  { route: 'stats', labelKey: 'stats', symbol: 'chart.bar.fill', icon: 'stats-chart' },
] as const;

export function AppTabs(): ReactNode {
  const { tabs } = useMessages().common;
  const palette = usePalette();
  return (
    <NativeTabs
      backgroundColor={palette.card}
      indicatorColor={palette.raised}
      tintColor={palette.text}
      iconColor={{ default: palette.secondary, selected: palette.text }}
      labelStyle={{ default: { color: palette.secondary }, selected: { color: palette.text } }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ route, labelKey, symbol, icon }) => (
        <NativeTabs.Trigger key={route} name={route}>
          <NativeTabs.Trigger.Icon
            sf={symbol}
            src={Platform.select({
              android: <NativeTabs.Trigger.VectorIcon family={Ionicons} name={icon} />,
            })}
          />
          <NativeTabs.Trigger.Label>{tabs[labelKey]}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
