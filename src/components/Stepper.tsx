import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';

const REPEAT_INTERVAL_MS = 80;

type Step = -1 | 1;

interface StepperProps {
  value: number;
  minimum: number;
  maximum: number;
  formatValue: (value: number) => string;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
}

/** Minus and plus buttons that repeat while held. */
export function Stepper({ value, minimum, maximum, onChange, ...text }: StepperProps): ReactNode {
  const [heldStep, setHeldStep] = useState<Step | null>(null);

  function applyStep(step: Step): void {
    onChange(Math.min(maximum, Math.max(minimum, value + step)));
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (heldStep === null) return;
    const interval = setInterval(() => repeatStep(heldStep), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [heldStep]);

  const renderButton = (step: Step): ReactNode => (
    <IconButton
      icon={step < 0 ? 'remove' : 'add'}
      label={step < 0 ? text.decrementLabel : text.incrementLabel}
      aria-valuetext={text.formatValue(value)}
      fill="raised"
      onPress={() => applyStep(step)}
      onLongPress={() => setHeldStep(step)}
      onPressOut={() => setHeldStep(null)}
    />
  );

  return (
    <View style={layout.row}>
      {renderButton(-1)}
      <AppText variant="figure" isCentered isTabular style={layout.fill}>
        {text.formatValue(value)}
      </AppText>
      {renderButton(1)}
    </View>
  );
}
