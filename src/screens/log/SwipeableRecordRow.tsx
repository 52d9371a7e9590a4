import { router } from 'expo-router';
import { memo, type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { PressableSurface } from '@/components/Surface';
import { useMessages } from '@/contexts/LocalizationContext';
import { PaletteContext } from '@/contexts/PaletteContext';
import type { ScanRecord } from '@/storage/scanRecords';
import { RADII, SPACING, VERDICT_PALETTES } from '@/theme';

import { RecordRow } from './RecordRow';
import { useDeleteRecord } from './useDeleteRecord';

interface SwipeableRecordRowProps {
  record: ScanRecord;
  onOpen: (row: SwipeableMethods | null) => void;
}

export const SwipeableRecordRow = memo(function SwipeableRecordRow({
  record,
  onOpen,
}: SwipeableRecordRowProps): ReactNode {
  const { common } = useMessages();
  const rowRef = useRef<SwipeableMethods>(null);
  // The release that ends a swipe is not a tap.
  const [isSwiped, setIsSwiped] = useState(false);
  const deleteRecord = useDeleteRecord(record.id);

  // Screen readers reach the same action through the row.
  const renderDeleteButton = (): ReactNode => (
    <PaletteContext value={VERDICT_PALETTES.red}>
      <PressableSurface
        aria-hidden
        fill="page"
        onPress={deleteRecord}
        style={[layout.centered, styles.deleteButton, !isSwiped && styles.concealed]}
      >
        <AppText variant="label">{common.delete}</AppText>
      </PressableSurface>
    </PaletteContext>
  );

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      onSwipeableWillOpen={() => onOpen(rowRef.current)}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={renderDeleteButton}
    >
      <RecordRow
        record={record}
        onPress={isSwiped ? undefined : () => router.navigate(`/record/${record.id}`)}
        onDelete={deleteRecord}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  // A closed row would otherwise show the button at its corners and while pressed.
  concealed: { opacity: 0 },
  deleteButton: {
    minWidth: 88,
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
  },
});
