import type { ReactNode } from 'react';

import { FullScreen, type FullScreenProps } from '@/components/FullScreen';
import { CloseButton } from '@/components/headerControls';
import { useMessages } from '@/contexts/LocalizationContext';

/** The header that every state of Chip Check shares. */
export function ChipFrame(props: Pick<FullScreenProps, 'footer' | 'children'>): ReactNode {
  return <FullScreen leading={<CloseButton />} title={useMessages().chip.title} {...props} />;
}
