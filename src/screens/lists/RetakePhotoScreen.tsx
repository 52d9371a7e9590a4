import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PhotoCapture } from '@/components/camera/PhotoCapture';
import { useMessages } from '@/contexts/LocalizationContext';
import { useStorage } from '@/contexts/StorageContext';
import { type ListEntry, saveEntryPhoto } from '@/storage/listEntries';

import { EntryFromRoute } from './EntryFromRoute';
import { useAuthorizeEntryChange } from './useAuthorizeEntryChange';

export function RetakePhotoScreen(): ReactNode {
  return <EntryFromRoute renderEntry={(entry) => <RetakePhoto entry={entry} />} />;
}

function RetakePhoto({ entry }: { entry: ListEntry }): ReactNode {
  const { common, lists } = useMessages();
  const { database } = useStorage();
  const authorizeChange = useAuthorizeEntryChange(entry.list);

  async function savePhoto(photoUri: string): Promise<void> {
    if (!(await authorizeChange())) return;
    await saveEntryPhoto(database, entry.id, photoUri);
    router.back();
  }

  return (
    <PhotoCapture
      title={lists.entryTitle[entry.list]}
      dismissLabel={common.cancel}
      savePhoto={savePhoto}
      onDismiss={() => router.back()}
    />
  );
}
