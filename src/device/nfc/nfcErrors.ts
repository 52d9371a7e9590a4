import { NfcError } from 'react-native-nfc-manager';

import { ChipError } from '@/chip/transport';

import { TimeoutError } from '../promises';

export function createCancellationError(): ChipError {
  return new ChipError('cancelled', 'The NFC session was cancelled');
}

/** Converts a failure that occurred while waiting for a tag. */
export function convertDiscoveryError(error: unknown): ChipError {
  if (error instanceof NfcError.Timeout || error instanceof TimeoutError) {
    return new ChipError('noChip', 'No tag was detected before the timeout');
  }
  return convertTransportError(error);
}

/** Android reports every I/O failure alike, so anything but a cancellation is a lost connection. */
export function convertTransportError(error: unknown): ChipError {
  if (error instanceof ChipError) return error;
  if (error instanceof NfcError.UserCancel) return createCancellationError();
  return new ChipError('connectionLost', 'The NFC connection failed');
}

/** Starts `operation` unless `signal` has aborted, and rejects as soon as it aborts. */
export function runUntilAborted<Value>(
  signal: AbortSignal,
  operation: () => Promise<Value>,
): Promise<Value> {
  if (signal.aborted) return Promise.reject(createCancellationError());
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createCancellationError());
    signal.addEventListener('abort', handleAbort);
    operation()
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}
