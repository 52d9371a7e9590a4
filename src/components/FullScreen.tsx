import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/contexts/PaletteContext';
import { SIZES, SPACING, COMPACT_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';
import { ScreenFooter } from './ScreenFooter';
import { Surface } from './Surface';

export interface FullScreenProps {
  leading?: ReactNode;
  title?: string;
  trailing?: ReactNode;
  /** Stays fixed while `children` scroll. */
  footer?: ReactNode;
  gutter?: number;
  children: ReactNode;
}

/** A screen without a native header, whose colour reaches every edge. */
export function FullScreen({
  leading,
  title,
  trailing,
  footer,
  gutter = SPACING.gutter,
  children,
}: FullScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const contentStyle = [layout.content, { paddingHorizontal: gutter }];
  return (
    <Surface fill="page" style={[layout.fill, { paddingTop: insets.top }]}>
      <StatusBar style={usePalette().scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[contentStyle, styles.header]}>
        <View style={styles.leading}>{leading}</View>
        <AppText
          variant="label"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={layout.fill}
        >
          {title}
        </AppText>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[contentStyle, styles.body]}>
        {children}
      </ScrollView>
      <ScreenFooter gutter={gutter}>{footer}</ScreenFooter>
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  leading: { minWidth: SIZES.button, alignItems: 'flex-start' },
  trailing: { minWidth: SIZES.button, alignItems: 'flex-end' },
  body: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.sm },
});
