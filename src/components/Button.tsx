import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/contexts/PaletteContext';
import { type ColorRole, RADII, SIZES, SPACING, type TextVariant } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { PressableSurface, type PressableSurfaceProps } from './Surface';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';
type ButtonSize = 'compact' | 'regular' | 'decision';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorRole; color: ColorRole }> = {
  primary: { fill: 'primary', color: 'onPrimary' },
  secondary: { fill: 'card', color: 'text' },
  destructive: { fill: 'card', color: 'fail' },
  link: { color: 'accent' },
};

const LABEL_VARIANTS: Record<ButtonSize, TextVariant> = {
  compact: 'control',
  regular: 'section',
  decision: 'heading',
};

interface ButtonProps extends Omit<PressableSurfaceProps, 'children' | 'fill'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: ButtonSize;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, color } = VARIANT_COLORS[variant];
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      fill={fill}
      onPress={isBusy ? undefined : onPress}
      style={[layout.centeredRow, styles.button, styles[size], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {icon && <Icon name={icon} color={color} size={size === 'compact' ? 18 : 20} />}
      <AppText variant={LABEL_VARIANTS[size]} color={color} isCentered style={layout.shrink}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.button, paddingVertical: SPACING.xs },
  compact: { minHeight: SIZES.target, borderRadius: RADII.tile, paddingHorizontal: SPACING.md },
  regular: { minHeight: SIZES.button, paddingHorizontal: SPACING.gutter },
  decision: { minHeight: SIZES.decisionButton, paddingHorizontal: SPACING.sm },
});
