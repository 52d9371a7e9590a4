import type { ReactNode } from 'react';

import { type ColorRole, RADII } from '@/theme';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Surface } from './Surface';

const ICON_FRACTION = 0.46;

interface IconCircleProps {
  icon: IconName;
  size: number;
  color?: ColorRole;
}

export function IconCircle({ icon, size, color }: IconCircleProps): ReactNode {
  return (
    <Surface style={[layout.centered, { width: size, height: size, borderRadius: RADII.pill }]}>
      <Icon name={icon} size={Math.round(size * ICON_FRACTION)} color={color} />
    </Surface>
  );
}
