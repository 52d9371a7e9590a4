import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { FIXED_COLORS } from '@/theme';

const CORNER_FRACTION = 0.225;

/** The app's mark, as in `assets/icons/mark.svg`. */
export function LampMark({ size }: { size: number }): ReactNode {
  const beamId = useId();
  const { markBackground, markBeam, markLamp } = FIXED_COLORS;
  return (
    <View
      aria-hidden
      style={{ width: size, borderRadius: size * CORNER_FRACTION, overflow: 'hidden' }}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={beamId} x1="0" y1="0" x2="0" y2="1">
            {markBeam.map((color, index) => (
              <Stop key={color} offset={index / (markBeam.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={96} height={96} fill={markBackground} />
        <Path d="M46.5 0h3v17.1A19 18 0 0 1 67 35H29a19 18 0 0 1 17.5-17.9z" fill={markLamp} />
        <Path d="M33 39h30l22 57H11z" fill={`url(#${beamId})`} />
        <Path
          d="M36 69l9 9 16-19"
          fill="none"
          stroke={markLamp}
          strokeWidth={6.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
