import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { CAMERA_PALETTE } from '@/theme';

/** ISO/IEC 7810 ID-1. */
export const CARD_ASPECT_RATIO = 1.586;

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: '1100ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function CameraGuide({ aspectRatio }: { aspectRatio: number }): ReactNode {
  return (
    <Animated.View style={[styles.guide, { aspectRatio }, !useReducedMotion() && PULSE_ANIMATION]}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  guide: { width: '100%', maxWidth: 420, flexShrink: 1, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 55,
    height: 55,
    borderColor: CAMERA_PALETTE.text,
    borderTopWidth: 6,
    borderLeftWidth: 6,
    borderTopLeftRadius: 28,
  },
});
