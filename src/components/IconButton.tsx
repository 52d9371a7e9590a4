import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/theme';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { PressableSurface, type PressableSurfaceProps } from './Surface';

interface IconButtonProps extends Omit<PressableSurfaceProps, 'children' | 'style'> {
  icon: IconName;
  /** For screen readers. */
  label: string;
}

export function IconButton({ icon, label, ...props }: IconButtonProps): ReactNode {
  return (
    <PressableSurface
      aria-label={label}
      fill="card"
      style={[layout.centered, styles.button]}
      {...props}
    >
      <Icon name={icon} size={22} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZES.target, height: SIZES.target, borderRadius: RADII.pill },
});
