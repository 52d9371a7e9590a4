import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Surface } from '@/components/Surface';
import { useMessages } from '@/contexts/LocalizationContext';
import { setLastDecision, useScanStore } from '@/contexts/scanStore';
import { formatAge, formatInitials } from '@/lang/formatters';
import { COMPACT_FONT_SCALE, RADII, SIZES, SPACING } from '@/theme';
import type { UndoableDecision } from '@/workflows/recordDecision';

const UNDO_TIMEOUT_MS = 8000;

export function UndoBar({ onUndo }: { onUndo: (decision: UndoableDecision) => void }): ReactNode {
  const { scan } = useMessages();
  const decision = useScanStore(({ lastDecision }) => lastDecision);

  // Leaving Scan also ends Undo, because the other tabs can delete the record or its entry.
  useFocusEffect(
    useCallback(() => {
      if (decision === null) return;
      const timeout = setTimeout(() => setLastDecision(null), UNDO_TIMEOUT_MS);
      return () => {
        clearTimeout(timeout);
        setLastDecision(null);
      };
    }, [decision]),
  );

  if (decision === null) return null;

  const { initials, age, outcome } = decision.decidedRecord;
  const action = decision.addedEntry
    ? scan.listed[decision.addedEntry.list]
    : scan.decided[outcome];
  return (
    <Surface style={[layout.centeredRow, styles.bar]}>
      {outcome === 'admitted' ? (
        <Icon name="checkmark-circle" color="pass" size={22} />
      ) : (
        <Icon name="close-circle" color="fail" size={22} />
      )}
      <AppText variant="detail" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={layout.fill}>
        {`${formatInitials(initials)}, ${formatAge(age)}, ${action}`}
      </AppText>
      <Button label={scan.undo} variant="link" size="compact" onPress={() => onUndo(decision)} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.target,
    borderRadius: RADII.tile,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
