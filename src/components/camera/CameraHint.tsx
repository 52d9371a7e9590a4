import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING, COMPACT_FONT_SCALE } from '@/theme';

import { AppText } from '../AppText';
import { layout } from '../layout';
import { Surface } from '../Surface';

export function CameraHint({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Surface accessible style={[layout.centered, styles.hint]}>
      <AppText variant="label" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="secondary"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {detail}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: SIZES.button,
    maxWidth: '100%',
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
