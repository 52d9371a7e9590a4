import { useEffect, useEffectEvent, useState } from 'react';

import { ChipError, type ChipErrorCode } from '@/chip/transport';
import { useClockStore } from '@/contexts/clockStore';
import { useLocalization } from '@/contexts/LocalizationContext';
import { updateOpenScan } from '@/contexts/scanStore';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkflowContext } from '@/contexts/useWorkflowContext';
import type { NfcAvailability } from '@/services';
import { applyChipResult } from '@/workflows/evaluateScan';
import type { ChipResult, Scan } from '@/workflows/scan';
import type { ChipCheckProgress } from '@/workflows/verifyChip';

export type ChipFailureCode = ChipErrorCode | Exclude<NfcAvailability, 'enabled'>;

type ChipCheckState =
  | { status: 'running'; progress: ChipCheckProgress }
  | { status: 'failed'; code: ChipFailureCode }
  | { status: 'complete'; chip: ChipResult };

/** Runs one chip check on mount. Unmounting or leaving the app cancels it. */
export function useChipCheck(scan: Scan): ChipCheckState {
  const services = useServices();
  const context = useWorkflowContext();
  const { messages, formatPercent } = useLocalization();
  const text = messages.chip;
  const [state, setState] = useState<ChipCheckState>({
    status: 'running',
    progress: { stage: 'waiting' },
  });

  const runCheck = useEffectEvent(async (signal: AbortSignal): Promise<ChipCheckState> => {
    const availability = await services.nfc.getAvailability();
    if (availability !== 'enabled') return { status: 'failed', code: availability };

    const { verifyChip } = await import('@/workflows/verifyChip');
    const chip = await verifyChip(services, scan.document, {
      signal,
      promptMessage: text.waiting.message,
      failureMessage: text.sheetFailure,
      onProgress: (progress) => setState({ status: 'running', progress }),
      describeProgress: (progress) =>
        progress.stage === 'reading'
          ? `${text.steps.reading} ${formatPercent(progress.fraction)}`
          : text.steps.unlocking,
    });
    // Staff may already have decided, and the result would reset that record to pending.
    if (signal.aborted) return { status: 'failed', code: 'cancelled' };
    updateOpenScan(await applyChipResult(context, scan, chip));
    return { status: 'complete', chip };
  });

  useEffect(() => {
    const controller = new AbortController();
    const unsubscribe = useClockStore.subscribe(({ isForeground }) => {
      if (!isForeground) controller.abort();
    });
    runCheck(controller.signal).then(setState, (error: unknown) =>
      setState({ status: 'failed', code: error instanceof ChipError ? error.code : 'unreadable' }),
    );
    return () => {
      unsubscribe();
      controller.abort();
    };
  }, []);

  return state;
}
