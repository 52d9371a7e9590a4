import { useCallback } from 'react';
import { create } from 'zustand';

import { isPinSet } from '@/workflows/managerPin';

import { useServices } from './ServicesContext';
import { useStorage } from './StorageContext';

const AUTHORIZATION_DURATION_MS = 60_000;

interface ManagerState {
  /** Set while the PIN prompt is open. */
  resolvePrompt: ((isAuthorized: boolean) => void) | null;
  /** The epoch milliseconds of the last correct PIN. */
  authorizedAt: number | null;
}

export const useManagerStore = create<ManagerState>(() => ({
  resolvePrompt: null,
  authorizedAt: null,
}));

export function grantAuthorization(now: Date): void {
  useManagerStore.getState().resolvePrompt?.(true);
  useManagerStore.setState({ resolvePrompt: null, authorizedAt: now.getTime() });
}

export function revokeAuthorization(): void {
  useManagerStore.getState().resolvePrompt?.(false);
  useManagerStore.setState({ resolvePrompt: null, authorizedAt: null });
}

/**
 * Returns a function that resolves to true when no PIN is set or the manager enters it.
 * It guards each write rather than a route, so no deep link can skip it.
 */
export function useRequestAuthorization(): () => Promise<boolean> {
  const { getNow } = useServices();
  const { database } = useStorage();
  return useCallback(async () => {
    const { authorizedAt } = useManagerStore.getState();
    const elapsedMs = Math.abs(getNow().getTime() - (authorizedAt ?? Infinity));
    if (elapsedMs < AUTHORIZATION_DURATION_MS || !(await isPinSet(database))) return true;
    revokeAuthorization();
    return new Promise((resolvePrompt) => useManagerStore.setState({ resolvePrompt }));
  }, [database, getNow]);
}
