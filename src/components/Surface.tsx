import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/contexts/PaletteContext';
import { type ColorRole, OPACITIES, RADII, SPACING } from '@/theme';

interface SurfaceProps extends ViewProps {
  fill?: ColorRole;
}

/** A view filled with a colour of the current palette. */
export function Surface({ fill = 'card', style, ...viewProps }: SurfaceProps): ReactNode {
  return <View style={[{ backgroundColor: usePalette()[fill] }, style]} {...viewProps} />;
}

export function Card({ style, ...viewProps }: SurfaceProps): ReactNode {
  return <Surface style={[styles.card, style]} {...viewProps} />;
}

export interface PressableSurfaceProps extends Omit<PressableProps, 'style'> {
  /** Transparent when omitted. */
  fill?: ColorRole;
  style?: ViewProps['style'];
}

/** The base of every control. It dims while pressed or disabled. */
export function PressableSurface({ fill, style, ...props }: PressableSurfaceProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        fill && { backgroundColor: palette[fill] },
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
