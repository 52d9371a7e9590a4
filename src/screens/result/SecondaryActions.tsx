import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { useMessages } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsLargeText } from '@/contexts/windowSize';
import { getAvailableLists } from '@/workflows/recordDecision';
import type { Scan } from '@/workflows/scan';

const LIST_ICONS = { ban: 'ban', vip: 'star' } as const;
const BUTTON_PROPS = { variant: 'secondary', size: 'compact', style: layout.grow } as const;

export function SecondaryActions({ scan }: { scan: Scan }): ReactNode {
  const { chip, result } = useMessages();
  const { nfc } = useServices();
  const isLargeText = useIsLargeText();
  const { data: nfcAvailability = 'unsupported' } = useQuery({
    queryKey: ['nfcAvailability'],
    queryFn: nfc.getAvailability,
  });

  // A valid or invalid result is final, so that a failed second read cannot replace it.
  const isChipUndecided = scan.chip === null || scan.chip.outcome.status === 'unknown';
  const offersChipCheck =
    scan.document.chipPassword !== null && nfcAvailability !== 'unsupported' && isChipUndecided;
  const listLabels = offersChipCheck || isLargeText ? result.addToListShort : result.addToList;

  return (
    <View style={[layout.tileRow, styles.actions]}>
      {offersChipCheck && (
        <Button
          {...BUTTON_PROPS}
          label={chip.button}
          icon="hardware-chip-outline"
          onPress={() => router.navigate('/chip-check')}
        />
      )}
      {getAvailableLists(scan.record).map((list) => (
        <Button
          key={list}
          {...BUTTON_PROPS}
          label={listLabels[list]}
          aria-label={result.addToList[list]}
          icon={LIST_ICONS[list]}
          onPress={() => router.navigate({ pathname: '/add-entry', params: { list } })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
});
