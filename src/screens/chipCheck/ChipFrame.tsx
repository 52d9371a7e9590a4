import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullScreen, type FullScreenProps } from '@/components/FullScreen';
import { CloseButton } from '@/components/headerControls';
import { useMessages } from '@/contexts/LocalizationContext';
import { SPACING } from '@/theme';

/** The header that every state of Chip Check shares. */
export function ChipFrame({
  footer,
  children,
}: Pick<FullScreenProps, 'footer' | 'children'>): ReactNode {
  return (
    <FullScreen leading={<CloseButton />} title={useMessages().chip.title} footer={footer}>
      <View style={styles.content}>{children}</View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
});
