import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { RADII, SIZES } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { PressableSurface } from './Surface';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_HEIGHT_FRACTION = 0.075;

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ onDigit, onDelete }: KeypadProps): ReactNode {
  const { system } = useServices();
  const { manualCheck } = useMessages();
  const height = Math.max(SIZES.target, useWindowDimensions().height * KEY_HEIGHT_FRACTION);
  const keyStyle = [layout.fill, layout.centered, { height, borderRadius: RADII.button }];

  const renderDigitKey = (digit: string): ReactNode => (
    <PressableSurface
      key={digit}
      fill="card"
      style={keyStyle}
      onPress={() => {
        system.playHaptic('selection');
        onDigit(digit);
      }}
    >
      <AppText variant="figure">{digit}</AppText>
    </PressableSurface>
  );

  return (
    <View style={layout.tileColumn}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={layout.tileRow}>
          {Array.from(digits, renderDigitKey)}
        </View>
      ))}
      <View style={layout.tileRow}>
        <View style={layout.fill} />
        {renderDigitKey('0')}
        <PressableSurface
          aria-label={manualCheck.deleteDigit}
          fill="card"
          style={keyStyle}
          onPress={onDelete}
        >
          <Icon name="backspace-outline" size={28} />
        </PressableSurface>
      </View>
    </View>
  );
}
