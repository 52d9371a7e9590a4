import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useSelectedNight } from '@/contexts/selectedNightStore';
import { RADII, SPACING, COMPACT_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { PressableSurface } from './Surface';

/** Shows the selected night and opens the night picker. */
export function NightButton(): ReactNode {
  const { messages, formatNight } = useLocalization();
  const nightName = formatNight(useSelectedNight().nightKey);
  return (
    <PressableSurface
      aria-label={`${messages.common.chooseNight}, ${nightName}`}
      fill="card"
      onPress={() => router.navigate('/nights')}
      style={[layout.centeredRow, styles.button]}
    >
      <AppText variant="control" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {nightName}
      </AppText>
      <Icon name="chevron-down" size={14} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { gap: SPACING.xs, borderRadius: RADII.pill, paddingHorizontal: SPACING.md },
});
