import type { ReactNode } from 'react';

import { PaletteContext } from '@/contexts/PaletteContext';
import type { Verdict } from '@/rules/verdict';
import { SPACING, VERDICT_PALETTES } from '@/theme';

import { FullScreen, type FullScreenProps } from '../FullScreen';
import { AgeLimitPill, CloseButton } from '../headerControls';

interface VerdictScreenProps extends Pick<FullScreenProps, 'title' | 'footer' | 'children'> {
  verdict: Verdict;
  ageLimit: number;
}

/** Fills the screen with the verdict's colour. */
export function VerdictScreen({ verdict, ageLimit, ...props }: VerdictScreenProps): ReactNode {
  return (
    <PaletteContext value={VERDICT_PALETTES[verdict]}>
      <FullScreen
        leading={<CloseButton />}
        trailing={<AgeLimitPill ageLimit={ageLimit} />}
        gutter={SPACING.lg}
        {...props}
      />
    </PaletteContext>
  );
}
