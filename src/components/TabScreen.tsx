import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { SettingsButton } from './headerControls';
import { layout } from './layout';
import { Surface } from './Surface';

interface TabScreenProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, accessory, children }: TabScreenProps): ReactNode {
  return (
    <Surface fill="page" style={[layout.fill, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[layout.content, styles.header]}>
        <AppText variant="title" role="heading" style={layout.grow}>
          {title}
        </AppText>
        <View style={layout.tileRow}>
          {accessory}
          <SettingsButton />
        </View>
      </View>
      {children}
    </Surface>
  );
}

/** The content style of a tab's scroll view. Only on iOS does a tab extend behind the tab bar. */
export function useTabContentStyle(): ViewProps['style'] {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.md + (Platform.OS === 'ios' ? insets.bottom : 0);
  return [layout.content, layout.grow, layout.tileColumn, { paddingBottom }];
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
