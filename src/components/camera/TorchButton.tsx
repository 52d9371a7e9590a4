import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import { FIXED_COLORS, RADII } from '@/theme';

import { Icon } from '../Icon';
import { layout } from '../layout';
import { PressableSurface } from '../Surface';
import type { CameraControl } from './useCamera';

/** Sits at the right edge of its row. */
export function TorchButton({ camera }: { camera: CameraControl }): ReactNode {
  const { scan } = useMessages();
  const { isAvailable, isTorchOn, toggleTorch } = camera;
  if (!isAvailable) return null;
  return (
    <PressableSurface
      role="switch"
      aria-label={scan.torch}
      aria-checked={isTorchOn}
      fill="card"
      onPress={toggleTorch}
      style={[layout.centered, styles.button, isTorchOn && styles.on]}
    >
      <Icon name="flashlight" size={28} color={isTorchOn ? 'page' : 'text'} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { width: 64, height: 64, borderRadius: RADII.pill, marginLeft: 'auto' },
  on: { backgroundColor: FIXED_COLORS.torch },
});
