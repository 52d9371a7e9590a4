import {
  closeSheet,
  IOS_ERRORS,
  nfcModule,
  presentTag,
  reader,
  resetNfcModule,
} from '@tests/native/nfcModule.fake';
import { Platform } from 'react-native';

import { ChipError } from '@/chip/transport';

import { createNfc } from './nfc';

const isIos = Platform.OS === 'ios';
const TRANSCEIVE_METHOD = isIos ? 'sendCommandAPDUBytes' : 'transceive';

let nfc;
let controller;

function sendCommand(connection) {
  return connection.transceive(Uint8Array.of(0x00, 0x84, 0x00, 0x00, 0x08));
}

function rejectAccess() {
  return Promise.reject(new ChipError('accessDenied', 'The chip rejected the password'));
}

/** Returns an object that receives the session's `result` or `error`. */
function startSession(read = sendCommand) {
  controller = new AbortController();
  const options = { promptMessage: 'Hold', failureMessage: 'Failed', signal: controller.signal };
  const outcome = {};
  nfc.runSession(options, read).then(
    (result) => (outcome.result = result),
    (error) => (outcome.error = error),
  );
  return outcome;
}

async function connectTag(read) {
  const outcome = startSession(read);
  await jest.advanceTimersByTimeAsync(5000);
  presentTag();
  await jest.advanceTimersByTimeAsync(10);
  return outcome;
}

function failTransceive(nativeError) {
  nfcModule[TRANSCEIVE_METHOD].mockImplementation((_command, callback) => callback(nativeError));
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNfcModule();
  nfc = createNfc();
});

afterEach(() => jest.clearAllTimers());

describe('getAvailability', () => {
  test('is enabled on a phone with NFC', async () => {
    const availability = nfc.getAvailability();
    await jest.runAllTimersAsync();

    expect(await availability).toBe('enabled');
  });

  test.each([
    ['has no reader', [null, false]],
    ['cannot be queried', ['fail to get current activity']],
  ])('is unsupported when the phone %s', async (_description, nativeResult) => {
    nfcModule.isSupported.mockImplementation((_technology, callback) => callback(...nativeResult));

    expect(await nfc.getAvailability()).toBe('unsupported');
  });
});

describe('runSession', () => {
  test('sends the command as a plain array', async () => {
    await connectTag();

    expect(nfcModule[TRANSCEIVE_METHOD].mock.calls[0][0]).toStrictEqual([0, 0x84, 0, 0, 8]);
  });

  test('resolves to the response and status word without waiting for the teardown', async () => {
    const outcome = await connectTag();

    expect(outcome.result).toEqual(Uint8Array.of(0x6f, 0x90, 0x00));
  });

  test('passes on an error from the reader', async () => {
    const outcome = await connectTag(rejectAccess);

    expect(outcome.error.code).toBe('accessDenied');
  });

  test.each([
    ['a successful read', sendCommand],
    ['a failed read', rejectAccess],
  ])('stops polling after %s', async (_description, read) => {
    await connectTag(read);
    await jest.runAllTimersAsync();

    expect(reader.isPolling).toBe(false);
  });

  test('reports a removed tag as connectionLost', async () => {
    failTransceive(isIos ? IOS_ERRORS.tagConnectionLost : 'transceive fail');

    const outcome = await connectTag();
    await jest.runAllTimersAsync();

    expect(outcome.error.code).toBe('connectionLost');
  });

  test('reads on a retry that starts during the previous teardown', async () => {
    await connectTag(rejectAccess);

    const outcome = await connectTag();

    expect(outcome.result).toEqual(Uint8Array.of(0x6f, 0x90, 0x00));
  });

  test('is cancelled by an abort while a command is in flight', async () => {
    nfcModule[TRANSCEIVE_METHOD].mockReset();
    const outcome = await connectTag();

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(outcome.error.code).toBe('cancelled');
  });

  test('requests no tag when aborted before it starts', async () => {
    startSession();

    controller.abort();
    await jest.runAllTimersAsync();

    expect(nfcModule.requestTechnology).not.toHaveBeenCalled();
  });

  describe.each([0, 1, 2, 3, 4])('aborted after %i native calls', (callCount) => {
    let outcome;

    beforeEach(async () => {
      outcome = startSession();
      await jest.advanceTimersByTimeAsync(callCount);
      controller.abort();
      await jest.advanceTimersByTimeAsync(5000);
    });

    test('is cancelled', () => {
      expect(outcome.error.code).toBe('cancelled');
    });

    test('leaves the reader idle', () => {
      expect(reader).toMatchObject({ isPolling: false, hasRequest: false });
    });
  });
});

if (isIos) {
  describe('the iOS sheet', () => {
    test('shows the prompt', async () => {
      await connectTag();

      expect(nfcModule.requestTechnology.mock.calls[0][1].alertMessage).toBe('Hold');
    });

    test('shows progress', async () => {
      await connectTag(async (connection) => connection.showMessage('40%'));

      expect(nfcModule.setAlertMessage.mock.calls[0][0]).toBe('40%');
    });

    test('shows the failure message after a failed read', async () => {
      await connectTag(rejectAccess);

      expect(nfcModule.invalidateSessionWithError.mock.calls[0][0]).toBe('Failed');
    });

    test('shows no failure after a successful read', async () => {
      await connectTag();

      expect(nfcModule.invalidateSessionWithError).not.toHaveBeenCalled();
    });

    test.each([
      ['userCancel', 'cancelled'],
      ['timeout', 'noChip'],
      ['systemBusy', 'connectionLost'],
    ])('closing with %s before a tag gives %s', async (errorName, expectedCode) => {
      const outcome = startSession();
      await jest.advanceTimersByTimeAsync(10);

      closeSheet(IOS_ERRORS[errorName]);
      await jest.runAllTimersAsync();

      expect(outcome.error.code).toBe(expectedCode);
    });

    test('Cancel during a read gives cancelled, although the command fails first', async () => {
      failTransceive(IOS_ERRORS.sessionInvalidated);
      const outcome = await connectTag();

      closeSheet(IOS_ERRORS.userCancel);
      await jest.runAllTimersAsync();

      expect(outcome.error.code).toBe('cancelled');
    });

    test('of the previous session does not cancel a retry', async () => {
      await connectTag(rejectAccess);
      failTransceive(IOS_ERRORS.tagConnectionLost);

      const outcome = await connectTag();
      await jest.runAllTimersAsync();

      expect(outcome.error.code).toBe('connectionLost');
    });
  });

  test('openSettings does nothing on iOS', () => {
    nfc.openSettings();

    expect(nfcModule.goToNfcSetting).not.toHaveBeenCalled();
  });
} else {
  describe('on Android', () => {
    test('availability is disabled when NFC is switched off', async () => {
      nfcModule.isEnabled.mockImplementation((callback) => callback(null, false));

      const availability = nfc.getAvailability();
      await jest.runAllTimersAsync();

      expect(await availability).toBe('disabled');
    });

    test('openSettings opens the NFC settings', () => {
      nfc.openSettings();

      expect(nfcModule.goToNfcSetting).toHaveBeenCalledTimes(1);
    });

    test('a session polls in reader mode', async () => {
      await connectTag();

      expect(nfcModule.registerTagEvent.mock.calls[0][0]).toMatchObject({
        isReaderModeEnabled: true,
        readerModeFlags: 0x183,
        readerModeDelay: 1000,
      });
    });

    test('a connected tag has 10 s to answer', async () => {
      await connectTag();

      expect(nfcModule.setTimeout.mock.calls[0][0]).toBe(10_000);
    });

    test('30 s without a tag gives noChip', async () => {
      const outcome = startSession();

      await jest.advanceTimersByTimeAsync(30_010);

      expect(outcome.error.code).toBe('noChip');
    });

    test('a tag without ISO-DEP gives noChip', async () => {
      const outcome = startSession();
      await jest.advanceTimersByTimeAsync(10);

      presentTag(null);
      await jest.advanceTimersByTimeAsync(10);

      expect(outcome.error.code).toBe('noChip');
    });
  });
}
