import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useAllowanceStore, useScansLeft } from '@/contexts/allowanceStore';
import { useTonight } from '@/contexts/clockStore';
import { openScan } from '@/contexts/scanStore';
import { useWorkflowContext } from '@/contexts/useWorkflowContext';
import { useWriteAction } from '@/contexts/useWriteAction';
import type { ParsedDocument } from '@/documents/document';
import type { NightKey } from '@/rules/night';
import { evaluateScan } from '@/workflows/evaluateScan';
import { type UndoableDecision, undoDecision } from '@/workflows/recordDecision';

export interface ScanActions {
  /** True once the free limit has opened the paywall tonight. */
  isLocked: boolean;
  /** True from the start of an action until Scan has the focus again. */
  isBusy: () => boolean;
  openDocument: (document: ParsedDocument) => void;
  openManualCheck: () => void;
  undoLastDecision: (decision: UndoableDecision) => void;
}

type Destination = '/result' | '/paywall' | '/manual-check';

/** The actions that leave Scan. Only one runs at a time, so one detection opens one screen. */
export function useScanActions(): ScanActions {
  const context = useWorkflowContext();
  const runWrite = useWriteAction();
  const tonight = useTonight();
  const scansLeft = useScansLeft();
  const [paywallNight, setPaywallNight] = useState<NightKey | null>(null);
  const isBusyRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isBusyRef.current = false;
    }, []),
  );

  function navigateAfter(prepareDestination: () => Promise<Destination>): void {
    if (isBusyRef.current) return;
    runWrite(async () => {
      isBusyRef.current = true;
      try {
        router.navigate(await prepareDestination());
      } catch (error) {
        isBusyRef.current = false;
        throw error;
      }
    });
  }

  async function evaluateDocument(document: ParsedDocument): Promise<Destination> {
    const evaluation = await evaluateScan(context, document, useAllowanceStore.getState());
    if (evaluation.status === 'limitReached') {
      setPaywallNight(tonight);
      return '/paywall';
    }
    useAllowanceStore.setState({ counters: evaluation.counters });
    openScan(evaluation.scan);
    return '/result';
  }

  async function revertDecision(decision: UndoableDecision): Promise<Destination> {
    await undoDecision(context.database, decision);
    openScan(decision.scan);
    return '/result';
  }

  return {
    isLocked: scansLeft === 0 && paywallNight === tonight,
    isBusy: () => isBusyRef.current,
    openDocument: (document) => navigateAfter(() => evaluateDocument(document)),
    openManualCheck: () => navigateAfter(() => Promise.resolve('/manual-check')),
    undoLastDecision: (decision) => navigateAfter(() => revertDecision(decision)),
  };
}
