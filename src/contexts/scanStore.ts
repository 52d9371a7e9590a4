import { create } from 'zustand';

import type { UndoableDecision } from '@/workflows/recordDecision';
import type { Scan } from '@/workflows/scan';

/** The document, with its number and chip password, stays in memory only while one of these is set. */
interface ScanState {
  /** The scan on Result. Result and its subscreens close when it becomes null. */
  scan: Scan | null;
  /** The decision that Undo would revert. */
  lastDecision: UndoableDecision | null;
}

export const useScanStore = create<ScanState>(() => ({ scan: null, lastDecision: null }));

export function openScan(scan: Scan): void {
  useScanStore.setState({ scan, lastDecision: null });
}

/** Ignores a late update, which would otherwise reopen a closed Result or replace the next one. */
export function updateOpenScan(scan: Scan): void {
  if (useScanStore.getState().scan?.record.id === scan.record.id) useScanStore.setState({ scan });
}

export function closeScan(): void {
  useScanStore.setState({ scan: null });
}

export function setLastDecision(lastDecision: UndoableDecision | null): void {
  useScanStore.setState({ lastDecision });
}
