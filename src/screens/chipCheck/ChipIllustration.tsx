import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/contexts/PaletteContext';
import { useIsCompactHeight } from '@/contexts/windowSize';
import { FIXED_COLORS, RADII } from '@/theme';

const RING_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0.7, transform: [{ scale: 0.6 }] },
    to: { opacity: 0, transform: [{ scale: 1 }] },
  },
  animationDuration: '2400ms',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};

const RINGS = [
  { restingScale: 0.82, animationDelay: '0ms' },
  { restingScale: 1, animationDelay: '1200ms' },
] as const;

/** A passport behind a phone, inside expanding rings. */
export function ChipIllustration(): ReactNode {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const size = useIsCompactHeight() ? 180 : 290;

  return (
    <View aria-hidden style={styles.illustration}>
      {RINGS.map(({ restingScale, animationDelay }) => (
        <Animated.View
          key={animationDelay}
          style={[
            StyleSheet.absoluteFill,
            styles.ring,
            { borderColor: palette.accent, transform: [{ scale: restingScale }] },
            !isMotionReduced && { ...RING_ANIMATION, animationDelay },
          ]}
        />
      ))}
      <View>
        <Svg width={size} height={size} viewBox="0 0 280 280" fill="none" strokeLinecap="round">
          <G transform="rotate(-9 112 124)" stroke={FIXED_COLORS.passportFoil} strokeWidth={2}>
            <Rect
              x={58}
              y={48}
              width={108}
              height={152}
              rx={10}
              fill={FIXED_COLORS.passportCover}
              stroke="none"
            />
            <Circle cx={101} cy={108} r={20} />
            <Ellipse cx={101} cy={108} rx={8} ry={20} />
            <Rect x={87} y={158} width={28} height={18} rx={2} />
            <Circle cx={101} cy={167} r={5} />
            <Path d="M80 72h42M81 108h40M87 167h9M106 167h9" />
          </G>
          <Rect
            x={131}
            y={69}
            width={88}
            height={172}
            rx={16}
            fill={palette.card}
            stroke={palette.text}
            strokeWidth={3}
          />
          <Path
            d="M160 143q7 12 0 24M172 135q12 20 0 40M184 127q17 28 0 56"
            stroke={palette.accent}
            strokeWidth={3.5}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  ring: { borderWidth: 1, borderRadius: RADII.pill, opacity: 0.25 },
});
