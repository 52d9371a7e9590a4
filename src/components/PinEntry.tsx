import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import { useAnnouncement } from '@/contexts/useAnnouncement';
import { SPACING } from '@/theme';
import { PIN_LENGTH } from '@/workflows/managerPin';

import { AppText } from './AppText';
import { FullScreen } from './FullScreen';
import { CloseButton } from './headerControls';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Keypad } from './Keypad';
import { layout } from './layout';

interface PinEntryProps {
  instruction: string;
  error: string | null;
  onComplete: (pin: string) => void;
  onCancel: () => void;
}

export function PinEntry({ instruction, error, onComplete, onCancel }: PinEntryProps): ReactNode {
  const { pin: text } = useMessages();
  const [digits, setDigits] = useState('');
  const visibleError = digits === '' ? error : null;
  useAnnouncement(visibleError);

  function appendDigit(digit: string): void {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  return (
    <FullScreen
      leading={<CloseButton onPress={onCancel} />}
      title={text.title}
      footer={<Keypad onDigit={appendDigit} onDelete={() => setDigits(digits.slice(0, -1))} />}
    >
      <View style={[layout.grow, layout.centered, styles.body]}>
        <IconCircle icon="lock-closed" size={64} />
        <AppText variant="heading" role="heading" isCentered>
          {instruction}
        </AppText>
        <View accessible aria-label={text.progress(digits.length, PIN_LENGTH)} style={layout.row}>
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <Icon
              key={index}
              name={index < digits.length ? 'ellipse' : 'ellipse-outline'}
              size={22}
            />
          ))}
        </View>
        <AppText variant="detail" color="fail" isCentered style={styles.error}>
          {visibleError}
        </AppText>
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg },
  error: { minHeight: 40 },
});
