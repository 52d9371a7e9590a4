import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import { getInitials } from '@/rules/holderName';
import { RADII } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';
import { Surface } from './Surface';

const HEIGHT_TO_WIDTH_RATIO = 1.24;
const LARGE_WIDTH = 100;

interface PortraitProps {
  /** Initials are shown when this is null. */
  photoUri: string | null;
  name: string;
  width: number;
}

export function Portrait({ photoUri, name, width }: PortraitProps): ReactNode {
  const { lists } = useMessages();
  const isLarge = width > LARGE_WIDTH;
  const frame = {
    width,
    height: Math.round(width * HEIGHT_TO_WIDTH_RATIO),
    borderRadius: isLarge ? RADII.card : RADII.badge,
  };
  if (photoUri !== null) {
    // React Native's Image keeps a data URI in memory. expo-image would cache it on disk.
    return (
      <Image source={{ uri: photoUri }} aria-label={lists.photoOf(name)} accessible style={frame} />
    );
  }
  return (
    <Surface fill="raised" aria-hidden style={[layout.centered, frame]}>
      <AppText variant={isLarge ? 'display' : 'heading'} color="secondary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </Surface>
  );
}
