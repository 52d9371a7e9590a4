import { Platform } from 'react-native';
import NfcManager, { NfcEvents } from 'react-native-nfc-manager';

import type { NfcConnection } from '@/services';

import { ignoreRejection, waitMilliseconds } from '../promises';
import { convertTransportError, createCancellationError, runUntilAborted } from './nfcErrors';

// iOS can fail the command in flight before it reports why the sheet closed.
const SESSION_CLOSED_DELAY_MS = 250;

/** Call only once a tag is connected: until then, the previous sheet can still report closing. */
export function createTagConnection(signal: AbortSignal): NfcConnection {
  let isSheetCancelled = false;
  // This replaces the previous session's listener. The argument is null for the Cancel button.
  NfcManager.setEventListener(NfcEvents.SessionClosed, (error?: Error) => {
    isSheetCancelled = !error;
  });

  async function transceive(command: Uint8Array): Promise<Uint8Array> {
    try {
      // The library accepts only a plain array.
      return Uint8Array.from(await NfcManager.isoDepHandler.transceive(Array.from(command)));
    } catch (error) {
      if (Platform.OS === 'ios') await waitMilliseconds(SESSION_CLOSED_DELAY_MS);
      throw isSheetCancelled ? createCancellationError() : convertTransportError(error);
    }
  }

  return {
    transceive: (command) => runUntilAborted(signal, () => transceive(command)),
    showMessage: (message) => ignoreRejection(NfcManager.setAlertMessage(message)),
  };
}
