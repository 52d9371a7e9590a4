import { requireNativeModule } from 'expo';

interface BackupExclusionModule {
  excludeDirectory: (path: string) => Promise<void>;
}

/** iOS only. Creates the directory at `path` and excludes it from iCloud and computer backups. */
export function excludeDirectoryFromBackup(path: string): Promise<void> {
  return requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeDirectory(path);
}
