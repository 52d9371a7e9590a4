import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';

import { layout } from '@/components/layout';
import { useLocalization } from '@/contexts/LocalizationContext';

const PINCH_SENSITIVITY = 0.25;
const ACCESSIBILITY_STEP = 0.1;

interface PinchZoomProps {
  /** 0 to 1. */
  zoom: number;
  onChange: Dispatch<SetStateAction<number>>;
  children: ReactNode;
}

/** Zooms by a pinch, or in steps through a screen reader. */
export function PinchZoom({ zoom, onChange, children }: PinchZoomProps): ReactNode {
  const { messages, formatPercent } = useLocalization();

  function addZoom(change: number): void {
    onChange((previousZoom) => Math.min(1, Math.max(0, previousZoom + change)));
  }

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => addZoom((scaleChange - 1) * PINCH_SENSITIVITY),
  });

  return (
    <GestureDetector gesture={pinch}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={messages.scan.zoom}
        aria-valuetext={formatPercent(zoom)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          addZoom(nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
        }
        style={layout.fill}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
