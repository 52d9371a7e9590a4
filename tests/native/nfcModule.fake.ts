/**
 * The native half of react-native-nfc-manager, so that tests run the library's own JavaScript.
 * Import it before the library, which looks the module up when it loads.
 */
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const IOS_ERRORS = {
  tagConnectionLost: 'NFCError:100',
  sessionInvalidated: 'NFCError:103',
  userCancel: 'NFCError:200',
  timeout: 'NFCError:201',
  systemBusy: 'NFCError:203',
};

const CALL_LATENCY_MS = 1;
const SHEET_DISMISSAL_MS = 1500;
const isIos = Platform.OS === 'ios';

function createReaderState() {
  return { isPolling: false, isSheetClosing: false, hasRequest: false, requestCallback: null };
}

export const reader = createReaderState();

function settleRequest(...result) {
  reader.requestCallback?.(...result);
  reader.requestCallback = null;
}

/** Android passes null for a tag without ISO-DEP. */
export function presentTag(technology = 'IsoDep') {
  if (reader.isPolling) settleRequest(null, technology);
}

export function closeSheet(error) {
  settleRequest(error);
  Object.assign(reader, createReaderState());
  setTimeout(() => DeviceEventEmitter.emit('NfcManagerSessionClosed', { error }), CALL_LATENCY_MS);
}

function invalidateSheet(callback) {
  if (!reader.isPolling) return callback('Not even registered');
  if (reader.isSheetClosing) return callback('Duplicated registration');
  reader.isSheetClosing = true;
  setTimeout(() => {
    // Core NFC reports the app's own invalidation as a cancellation.
    closeSheet(IOS_ERRORS.userCancel);
    callback();
  }, SHEET_DISMISSAL_MS);
}

const METHODS = {
  start: (callback) => callback(),
  isSupported: (_technology, callback) => callback(null, true),
  isEnabled: (callback) => callback(null, true),
  goToNfcSetting: (callback) => callback(null, true),
  setTimeout: (_timeoutMs, callback) => callback(),
  setAlertMessage: (_text, callback) => callback(reader.isPolling ? null : 'Not even registered'),
  transceive: (_command, callback) => callback(null, [0x6f, 0x90, 0x00]),
  sendCommandAPDUBytes: (_command, callback) => callback(null, [0x6f], 0x90, 0x00),
  hasTagEventRegistration: (callback) => callback(null, reader.isPolling),
  invalidateSessionWithError: (_text, callback) => invalidateSheet(callback),
  registerTagEvent(_options, callback) {
    reader.isPolling = true;
    callback();
  },
  unregisterTagEvent(callback) {
    reader.isPolling = false;
    callback();
  },
  requestTechnology(_technologies, _options, callback) {
    if (reader.hasRequest) return callback('Duplicated registration');
    if (isIos) reader.isPolling = true;
    reader.hasRequest = true;
    reader.requestCallback = callback;
  },
  cancelTechnologyRequest(callback) {
    if (isIos) return invalidateSheet(callback);
    settleRequest('cancelled');
    reader.hasRequest = false;
    callback();
  },
};

export const nfcModule = { addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.NfcManager = nfcModule;

export function resetNfcModule() {
  Object.assign(reader, createReaderState());
  for (const [name, method] of Object.entries(METHODS)) {
    nfcModule[name] = jest.fn((...values) => setTimeout(() => method(...values), CALL_LATENCY_MS));
  }
}
