/** What the fake camera shows in place of a live picture. */
import { type ReactNode, useId, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { CARD_ASPECT_RATIO } from '@/components/camera/CameraGuide';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';

import type { Specimen } from './buildSpecimen';
import { SpecimenCard } from './SpecimenCard';

interface SpecimenSceneProps {
  specimens: Specimen[];
  initialLabel: string | undefined;
  isTorchOn: boolean;
  zoom: number;
  onShow: (specimen: Specimen | null) => void;
}

export function SpecimenScene({
  specimens,
  initialLabel,
  isTorchOn,
  zoom,
  onShow,
}: SpecimenSceneProps): ReactNode {
  const initialIndex = specimens.findIndex(({ label }) => label === initialLabel);
  const [index, setIndex] = useState(Math.max(0, initialIndex));
  const specimen = specimens[index];
  if (!specimen) return null;

  function moveIndex(step: number): void {
    onShow(null);
    setIndex((index + step + specimens.length) % specimens.length);
  }

  return (
    <Backdrop isTorchOn={isTorchOn}>
      <Pressable
        role="button"
        aria-label={`Scan specimen: ${specimen.label}`}
        onPress={() => onShow(specimen)}
        style={[styles.card, { transform: [{ rotate: '-2deg' }, { scale: 1 + zoom }] }]}
      >
        <SpecimenCard specimen={specimen} />
      </Pressable>
      <View style={styles.arrows}>
        <IconButton icon="chevron-back" label="Previous specimen" onPress={() => moveIndex(-1)} />
        <IconButton icon="chevron-forward" label="Next specimen" onPress={() => moveIndex(1)} />
      </View>
    </Backdrop>
  );
}

export function PortraitScene({
  isTorchOn,
  photoUri,
}: {
  isTorchOn: boolean;
  photoUri: string;
}): ReactNode {
  return (
    <Backdrop isTorchOn={isTorchOn}>
      <Image source={{ uri: photoUri }} style={styles.portrait} />
    </Backdrop>
  );
}

function Backdrop({ isTorchOn, children }: { isTorchOn: boolean; children: ReactNode }): ReactNode {
  const gradientId = useId();
  return (
    <View testID="camera-preview" style={layout.fill}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="42%" r="70%">
            <Stop offset={0} stopColor={isTorchOn ? '#8C7B68' : '#4A4038'} />
            <Stop offset={1} stopColor="#151311" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[layout.fill, layout.centered, styles.stage]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The guide sits this far above the middle, because the controls under it are taller.
  stage: { marginBottom: 122 },
  card: { width: '74%', maxWidth: 350, aspectRatio: CARD_ASPECT_RATIO },
  portrait: { width: '66%', aspectRatio: 1, borderRadius: 24 },
  arrows: {
    position: 'absolute',
    left: 2,
    right: 2,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
