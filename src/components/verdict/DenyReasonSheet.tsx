import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMessages } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/PaletteContext';
import { useAndroidBackButton } from '@/contexts/useAndroidBackButton';
import { useIsLargeText } from '@/contexts/windowSize';
import { DENY_REASONS, type DenyReason, findRefusalCause } from '@/rules/verdict';
import { OPACITIES, RADII, SPACING } from '@/theme';
import type { Decision } from '@/workflows/recordDecision';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { layout } from '../layout';
import { PressableSurface } from '../Surface';
import type { Assessment } from './headline';

const REASON_ICONS: Record<DenyReason, IconName> = {
  underage: 'person',
  expired: 'calendar-clear',
  banned: 'ban',
  suspectedFake: 'eye',
  intoxicated: 'wine',
  other: 'ellipsis-horizontal',
};

interface DenyReasonSheetProps {
  assessment: Assessment;
  onDecide: (decision: Decision) => void;
  onClose: () => void;
}

/** Open while mounted. The cause of a red verdict is highlighted. */
export function DenyReasonSheet({
  assessment,
  onDecide,
  onClose,
}: DenyReasonSheetProps): ReactNode {
  const { result } = useMessages();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const suggestedReason = findRefusalCause(assessment.checks, assessment.flags);
  useAndroidBackButton(true, onClose);

  function renderReason(denyReason: DenyReason): ReactNode {
    const isSuggested = denyReason === suggestedReason;
    const color = isSuggested ? 'onPrimary' : 'text';
    return (
      <PressableSurface
        key={denyReason}
        aria-label={result.denyReasons[denyReason]}
        aria-selected={isSuggested}
        fill={isSuggested ? 'primary' : 'raised'}
        style={[layout.centered, styles.reason, { flexBasis: isLargeText ? '100%' : '48%' }]}
        onPress={() => {
          onClose();
          onDecide({ outcome: 'denied', denyReason });
        }}
      >
        <Icon name={REASON_ICONS[denyReason]} color={color} size={24} />
        <AppText variant="label" color={color} isCentered>
          {result.denyReasons[denyReason]}
        </AppText>
      </PressableSurface>
    );
  }

  return (
    <BottomSheet
      // An accessible container would hide the reasons from VoiceOver.
      accessible={false}
      enablePanDownToClose
      topInset={insets.top}
      onClose={onClose}
      backdropComponent={SheetBackdrop}
      backgroundStyle={{ backgroundColor: palette.card, borderRadius: RADII.sheet }}
      handleIndicatorStyle={{ backgroundColor: palette.secondary }}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
          <AppText variant="heading" role="heading" style={styles.question}>
            {result.denyQuestion}
          </AppText>
          {DENY_REASONS.map(renderReason)}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={useMessages().common.cancel}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={OPACITIES.backdrop}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  question: { width: '100%', padding: SPACING.xs },
  reason: {
    flexGrow: 1,
    minHeight: 84,
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.button,
  },
});
