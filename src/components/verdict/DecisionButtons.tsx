import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import type { Verdict } from '@/rules/verdict';

import { Button } from '../Button';
import { layout } from '../layout';

const OVERRIDE_HOLD_MS = 700;

interface DecisionButtonsProps {
  verdict: Verdict;
  onDeny: () => void;
  onAdmit: () => void;
}

/** Deny is always left and Admit always right. On red, Admit needs a long press. */
export function DecisionButtons({ verdict, onDeny, onAdmit }: DecisionButtonsProps): ReactNode {
  const { result } = useMessages();
  const isRed = verdict === 'red';
  return (
    <View style={layout.tileRow}>
      <Button
        label={result.deny}
        variant={isRed ? 'primary' : 'secondary'}
        size="decision"
        onPress={onDeny}
        style={layout.fill}
      />
      {isRed ? (
        <Button
          label={result.holdToAdmit}
          variant="secondary"
          size="decision"
          delayLongPress={OVERRIDE_HOLD_MS}
          onLongPress={onAdmit}
          accessibilityActions={[{ name: 'longpress', label: result.admit }]}
          onAccessibilityAction={onAdmit}
          style={layout.fill}
        />
      ) : (
        <Button label={result.admit} size="decision" onPress={onAdmit} style={layout.fill} />
      )}
    </View>
  );
}
