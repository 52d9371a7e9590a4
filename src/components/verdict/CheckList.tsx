import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import { useIsLargeText } from '@/contexts/windowSize';
import type { CheckId } from '@/documents/document';
import type { ScanCheck } from '@/rules/scanCheck';
import { SPACING } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Card } from '../Surface';

const PROBLEM_STATUSES = ['fail', 'unknown'] as const;
const PROBLEM_ICONS = { fail: 'close-circle', unknown: 'help-circle' } as const;

interface CheckListProps {
  checks: ScanCheck[];
  ageLimit: number;
}

/** Failed and unknown checks come first, with their message. Passed checks follow in columns. */
export function CheckList({ checks, ageLimit }: CheckListProps): ReactNode {
  const text = useMessages().checks;
  const isLargeText = useIsLargeText();
  const passLabels: Record<CheckId, string> = {
    ...text.names,
    age: text.oldEnough(ageLimit),
    expiry: text.notExpired,
  };
  const selectChecks = (status: ScanCheck['status']): ScanCheck[] =>
    checks.filter((check) => check.status === status);

  return (
    <Card style={styles.card}>
      {PROBLEM_STATUSES.flatMap((status) =>
        selectChecks(status).map(({ id, cause }) => {
          const message = cause ? text.causes[cause] : text[status][id];
          const label = `${text.names[id]}, ${text.statuses[status]}. ${message}`;
          return (
            <View key={id} accessible aria-label={label} style={styles.check}>
              <Icon name={PROBLEM_ICONS[status]} />
              <View style={layout.fill}>
                <AppText variant="label">{text.names[id]}</AppText>
                <AppText variant="detail">{message}</AppText>
              </View>
            </View>
          );
        }),
      )}
      {selectChecks('pass').map(({ id }) => (
        <View
          key={id}
          accessible
          aria-label={`${passLabels[id]}, ${text.statuses.pass}`}
          style={[styles.check, !isLargeText && styles.halfWidth]}
        >
          <Icon name="checkmark-circle-outline" />
          <AppText variant="detail" style={layout.fill}>
            {passLabels[id]}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  check: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  halfWidth: { width: '50%' },
});
