import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcTech } from 'react-native-nfc-manager';

import { ChipError } from '@/chip/transport';

import { applyTimeout } from '../promises';
import { convertDiscoveryError } from './nfcErrors';

// Android polls forever. iOS closes its sheet after about 60 s.
const ANDROID_DISCOVERY_TIMEOUT_MS = 30_000;
// A chip can compute for several seconds during key agreement.
const ANDROID_TRANSCEIVE_TIMEOUT_MS = 10_000;
const CANCELLATION_TIMEOUT_MS = 1000;

const ANDROID_READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
  // Milliseconds between presence checks, which can interrupt a secure messaging session.
  readerModeDelay: 1000,
};

/** Resolves when an ISO-DEP tag is connected. Rejects with a `ChipError`. */
export async function requestTag(promptMessage: string): Promise<void> {
  try {
    await NfcManager.start();
    if (Platform.OS === 'ios') {
      await NfcManager.requestTechnology(NfcTech.IsoDep, { alertMessage: promptMessage });
    } else {
      await requestAndroidTag();
    }
  } catch (error) {
    throw convertDiscoveryError(error);
  }
}

async function requestAndroidTag(): Promise<void> {
  const technology = await applyTimeout(
    NfcManager.requestTechnology(NfcTech.IsoDep, ANDROID_READER_MODE),
    ANDROID_DISCOVERY_TIMEOUT_MS,
  );
  if (!technology) throw new ChipError('noChip', 'The tag accepted no ISO-DEP connection');
  await NfcManager.setTimeout(ANDROID_TRANSCEIVE_TIMEOUT_MS);
}

/**
 * Closes the tag at once, and resolves when the reader accepts another request. The iOS sheet
 * shows `failureMessage`, or a tick when it is null.
 */
export async function closeTagRequest(
  request: Promise<void>,
  failureMessage: string | null,
): Promise<void> {
  // The invalidation rejects when the user or the system has already closed the sheet.
  await Promise.allSettled([
    Platform.OS === 'ios' && failureMessage !== null
      ? NfcManager.invalidateSessionWithErrorIOS(failureMessage)
      : NfcManager.cancelTechnologyRequest(),
  ]);
  // A request takes several native calls, and a cancellation between two of them misses it.
  await applyTimeout(Promise.allSettled([request]), CANCELLATION_TIMEOUT_MS).catch(() =>
    NfcManager.cancelTechnologyRequest(),
  );
}
