import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { NameField, NoteField } from '@/components/entryFields';
import { layout } from '@/components/layout';
import { Portrait } from '@/components/Portrait';
import { StackScreen } from '@/components/StackScreen';
import { useMessages } from '@/contexts/LocalizationContext';
import { useStorage } from '@/contexts/StorageContext';
import { useDialogs } from '@/contexts/useDialogs';
import { useDraft } from '@/contexts/useDraft';
import { useWriteAction } from '@/contexts/useWriteAction';
import { validateName, validateNote } from '@/rules/entryText';
import { deleteListEntry, type ListEntryWithPhoto, updateListEntry } from '@/storage/listEntries';

import { EntryFromRoute } from './EntryFromRoute';
import { useAuthorizeEntryChange } from './useAuthorizeEntryChange';

export function EditEntryScreen(): ReactNode {
  return <EntryFromRoute renderEntry={(entry) => <EntryEditor entry={entry} />} />;
}

function EntryEditor({ entry }: { entry: ListEntryWithPhoto }): ReactNode {
  const { common, lists } = useMessages();
  const { database } = useStorage();
  const { requestConfirmation } = useDialogs();
  const authorizeChange = useAuthorizeEntryChange(entry.list);
  const runWrite = useWriteAction();
  const { draft, updateDraft, hasChanges, closeEditor } = useDraft(entry);
  const isValid = validateName(draft.displayName) === null && validateNote(draft.note) === null;

  async function saveEntry(): Promise<void> {
    if (!(await authorizeChange())) return;
    await updateListEntry(database, draft);
    closeEditor();
  }

  async function removeEntry(): Promise<void> {
    if (!(await authorizeChange()) || !(await requestConfirmation(lists.removeConfirmation)))
      return;
    await deleteListEntry(database, entry.id);
    closeEditor();
  }

  return (
    <StackScreen
      footer={
        hasChanges && (
          <Button label={common.save} disabled={!isValid} onPress={() => runWrite(saveEntry)} />
        )
      }
    >
      <Stack.Screen options={{ title: lists.entryTitle[entry.list] }} />
      <View style={layout.centered}>
        <Portrait photoUri={entry.photoUri} name={entry.displayName} width={140} />
        <Button
          label={entry.photoUri === null ? lists.takePhoto : lists.retakePhoto}
          icon="camera-outline"
          variant="link"
          size="compact"
          onPress={() => router.navigate(`/entry/${entry.id}/photo`)}
        />
      </View>
      <NameField
        value={draft.displayName}
        onChangeText={(displayName) => updateDraft({ displayName })}
      />
      <NoteField
        list={entry.list}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
      />
      <Button
        label={lists.remove[entry.list]}
        variant="destructive"
        onPress={() => runWrite(removeEntry)}
      />
    </StackScreen>
  );
}
