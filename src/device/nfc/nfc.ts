import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import NfcManager, { NfcTech } from 'react-native-nfc-manager';

import type { Nfc, NfcAvailability } from '@/services';

import { applyTimeout, ignoreRejection } from '../promises';
import { runUntilAborted } from './nfcErrors';
import { createTagConnection } from './tagConnection';
import { closeTagRequest, requestTag } from './tagRequest';

// Longer than Android's transceive timeout, since closing waits for the command in flight.
const TEARDOWN_TIMEOUT_MS = 15_000;

export function createNfc(): Nfc {
  const readerMutex = new Mutex();

  const runSession: Nfc['runSession'] = async ({ promptMessage, failureMessage, signal }, read) => {
    const releaseReader = await readerMutex.acquire();
    const request = signal.aborted ? Promise.resolve() : requestTag(promptMessage);
    let hasSucceeded = false;
    try {
      await runUntilAborted(signal, () => request);
      const result = await read(createTagConnection(signal));
      hasSucceeded = true;
      return result;
    } finally {
      // Teardown takes a second or more. The next session waits for it; this result does not.
      const teardown = closeTagRequest(request, hasSucceeded ? null : failureMessage);
      ignoreRejection(applyTimeout(teardown, TEARDOWN_TIMEOUT_MS).finally(releaseReader));
    }
  };

  return { getAvailability, openSettings, runSession };
}

async function getAvailability(): Promise<NfcAvailability> {
  // Android rejects while the app has no activity, when no session could start either.
  const isSupported = await NfcManager.isSupported(NfcTech.IsoDep).catch(() => false);
  if (!isSupported) return 'unsupported';
  return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
}

function openSettings(): void {
  // iOS has no NFC switch, and there the method is undefined despite its type.
  if (Platform.OS === 'android') ignoreRejection(NfcManager.goToNfcSetting());
}
