export type StorageErrorCode =
  /** The SQLite build has no SQLCipher, so it would write plaintext. */
  | 'notEncrypted'
  /** The file is corrupt, or the stored key does not decrypt it. */
  | 'unreadable'
  /** The file exists and the keychain has no key for it. */
  | 'keyMissing'
  /** A later version of the app wrote the file. */
  | 'newerSchema';

export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
  }
}
