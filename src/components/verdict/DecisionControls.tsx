import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ADMISSION, type Decision } from '@/workflows/recordDecision';

import { layout } from '../layout';
import { DecisionButtons } from './DecisionButtons';
import { DenyReasonSheet } from './DenyReasonSheet';
import type { Assessment } from './headline';

interface DecisionControlsProps {
  assessment: Assessment;
  onDecide: (decision: Decision) => void;
  /** Renders the screen, with `decisionButtons` where they belong. */
  children: (decisionButtons: ReactNode) => ReactNode;
}

/** Gives a screen its Admit and Deny buttons, and covers it with the reason sheet after Deny. */
export function DecisionControls({
  assessment,
  onDecide,
  children: renderScreen,
}: DecisionControlsProps): ReactNode {
  const [isDenying, setIsDenying] = useState(false);
  return (
    <>
      <View aria-hidden={isDenying} style={layout.fill}>
        {renderScreen(
          <DecisionButtons
            verdict={assessment.verdict}
            onDeny={() => setIsDenying(true)}
            onAdmit={() => onDecide(ADMISSION)}
          />,
        )}
      </View>
      {isDenying && (
        <DenyReasonSheet
          assessment={assessment}
          onDecide={onDecide}
          onClose={() => setIsDenying(false)}
        />
      )}
    </>
  );
}
