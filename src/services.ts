/** What the phone provides. `src/device` implements these interfaces and `dev/` has stand-ins. */
import type { ComponentType, Ref } from 'react';

import type { CscaSet } from '@/chip/cscaSet';
import type { Transceive } from '@/chip/transport';

export interface Services {
  getNow: () => Date;
  crypto: CryptoProvider;
  /** Unencrypted storage for settings, counters and the cached entitlement. */
  keyValueStore: KeyValueStore;
  /** The keychain. `getItem` resolves to null only when the item is absent. */
  secretStore: KeyValueStore;
  databaseFile: DatabaseFile;
  camera: Camera;
  nfc: Nfc;
  loadCscaSet: () => Promise<CscaSet>;
  billing: Billing;
  dialogs: Dialogs;
  system: System;
}

export interface CryptoProvider {
  getRandomBytes: (byteCount: number) => Uint8Array;
  digestSha256: (message: Uint8Array) => Promise<Uint8Array>;
  createUuid: () => string;
}

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type SqlValue = string | number | null;

/** One SQLite connection. Parameters are positional (`?`). */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript: (sql: string) => Promise<void>;
  execute: (sql: string, parameters: SqlValue[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

export interface DatabaseFile {
  /** Opens or creates the database. Rejects with a `StorageError` when `keyHex` does not fit. */
  open: (keyHex: string) => Promise<SqlConnection>;
  /** Deletes the closed database. Resolves when it is already absent. */
  delete: () => Promise<void>;
}

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

interface CameraPreviewProps {
  isTorchOn: boolean;
  onError: () => void;
}

export interface DocumentCameraProps extends CameraPreviewProps {
  /** 0 to 1. */
  zoom: number;
  /** Called with the raw text of a PDF417 code, repeatedly while it is in view. */
  onBarcode: (payload: string) => void;
  /** Called for every still frame, also an empty one, with its text rows from top to bottom. */
  onTextFrame: (lines: string[]) => void;
}

export interface CapturedPortrait {
  /** A square JPEG as a data URI. */
  photoUri: string;
  /** The text recognised in the picture. */
  textLines: string[];
}

export interface PortraitCameraHandle {
  capturePortrait: () => Promise<CapturedPortrait>;
}

export interface PortraitCameraProps extends CameraPreviewProps {
  ref: Ref<PortraitCameraHandle>;
}

/** Each preview fills its parent. Two previews must never be mounted at the same time. */
export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  DocumentCamera: ComponentType<DocumentCameraProps>;
  PortraitCamera: ComponentType<PortraitCameraProps>;
}

export type NfcAvailability = 'enabled' | 'disabled' | 'unsupported';

export interface NfcConnection {
  transceive: Transceive;
  /** Updates the system's NFC sheet where there is one. */
  showMessage: (message: string) => void;
}

export interface NfcSessionOptions {
  /** Texts of the system's NFC sheet. */
  promptMessage: string;
  failureMessage: string;
  signal: AbortSignal;
}

export interface Nfc {
  getAvailability: () => Promise<NfcAvailability>;
  openSettings: () => void;
  /**
   * Waits for a tag, calls `read` and closes the session before it settles. Transport failures,
   * here and in `transceive`, reject with a `ChipError`.
   */
  runSession: <Result>(
    options: NfcSessionOptions,
    read: (connection: NfcConnection) => Promise<Result>,
  ) => Promise<Result>;
}

export interface Plan {
  id: string;
  /** Localised by the store. */
  price: string;
  period: 'week' | 'year';
  /** Present only when this store account is eligible for the trial. */
  trialDays?: number;
}

/** Times are epoch milliseconds. */
export interface Entitlement {
  pro: boolean;
  /** The end of the cache's validity. On Android it is not the renewal date. */
  expiresAt: number | null;
  checkedAt: number;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'refused' };

/** Each promise rejects when the store is unreachable, and none has a timeout. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: string) => Promise<PurchaseResult>;
  /** Resolves to null when the user cancels the store's sign-in. */
  restore: () => Promise<Entitlement | null>;
  getEntitlement: () => Promise<Entitlement>;
  /** Reports renewals and purchases that complete later. Returns the unsubscribe function. */
  subscribeToEntitlement: (listener: (entitlement: Entitlement) => void) => () => void;
  openSubscriptionManagement: () => Promise<void>;
}

export interface AlertOptions {
  title: string;
  message: string;
  dismissLabel: string;
}

export interface ConfirmationOptions extends AlertOptions {
  destructiveLabel: string;
}

export interface Dialogs {
  showAlert: (options: AlertOptions) => void;
  /** Resolves to true when the user chooses the destructive button. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

export type HapticPattern = 'success' | 'warning' | 'error' | 'selection';

/** These calls never throw: a failed haptic or display setting must not fail a scan. */
export interface System {
  appVersion: string;
  /** The device's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => string[];
  /** Null when the device does not say. */
  getUses24HourClock: () => boolean | null;
  openAppSettings: () => void;
  playHaptic: (pattern: HapticPattern) => void;
  setKeepAwake: (isEnabled: boolean) => void;
  /** Sets the scheme of native views, such as alerts, and the root view's background. */
  setAppearance: (scheme: 'system' | 'light' | 'dark', backgroundColor: string) => void;
  /** Hides the app's content in the app switcher from now on. */
  protectAppSwitcher: () => void;
}
