import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

import { layout } from './layout';

interface ScreenFooterProps {
  gutter?: number;
  children: ReactNode;
}

/** A screen's fixed actions, clear of the home bar. */
export function ScreenFooter({ gutter = SPACING.gutter, children }: ScreenFooterProps): ReactNode {
  const padding = {
    paddingTop: SPACING.sm,
    paddingBottom: Math.max(useSafeAreaInsets().bottom, SPACING.md) + SPACING.xs,
    paddingHorizontal: gutter,
  };
  return <View style={[layout.content, layout.tileColumn, padding]}>{children}</View>;
}
