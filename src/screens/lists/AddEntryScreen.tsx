import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PhotoCapture } from '@/components/camera/PhotoCapture';
import { NoteField } from '@/components/entryFields';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Portrait } from '@/components/Portrait';
import { RefusedLink } from '@/components/RefusedLink';
import { StackScreen } from '@/components/StackScreen';
import { FLAG_ICONS } from '@/components/verdict/flagIcons';
import { useMessages } from '@/contexts/LocalizationContext';
import { closeScan, setLastDecision, useScanStore } from '@/contexts/scanStore';
import { useStorage } from '@/contexts/StorageContext';
import { useAndroidBackButton } from '@/contexts/useAndroidBackButton';
import { useDraft } from '@/contexts/useDraft';
import { useWorkflowContext } from '@/contexts/useWorkflowContext';
import { useWriteAction } from '@/contexts/useWriteAction';
import { validateNote } from '@/rules/entryText';
import { formatHolderName } from '@/rules/holderName';
import { type ListEntry, type ListName, saveEntryPhoto } from '@/storage/listEntries';
import { addGuestToList, getAvailableLists } from '@/workflows/recordDecision';
import type { Scan } from '@/workflows/scan';

/** Saves the entry first and offers the photo afterwards, so a guest who walks off is still listed. */
export function AddEntryScreen(): ReactNode {
  const { scan, lastDecision } = useScanStore();
  const requestedList = useLocalSearchParams().list;
  if (scan === null) return null;
  if (lastDecision?.addedEntry) return <FirstPhoto entry={lastDecision.addedEntry} />;
  const list = getAvailableLists(scan.record).find((name) => name === requestedList);
  return list ? <NewEntryForm scan={scan} list={list} /> : <RefusedLink />;
}

function NewEntryForm({ scan, list }: { scan: Scan; list: ListName }): ReactNode {
  const { common, lists, result } = useMessages();
  const context = useWorkflowContext();
  const runWrite = useWriteAction();
  const { draft, updateDraft } = useDraft({ note: '' });
  const name = formatHolderName(scan.document);

  async function saveEntry(): Promise<void> {
    const decision = await addGuestToList(context, scan, list, draft.note);
    setLastDecision(decision);
    if (decision.addedEntry.photoUri !== null) closeScan();
  }

  return (
    <StackScreen
      footer={
        <Button
          label={lists.confirm[list]}
          disabled={validateNote(draft.note) !== null}
          onPress={() => runWrite(saveEntry)}
        />
      }
    >
      <Stack.Screen options={{ title: result.addToList[list] }} />
      <View style={layout.row}>
        <Portrait photoUri={scan.chip?.portraitUri ?? null} name={name} width={62} />
        <View style={layout.fill}>
          <AppText variant="name">{name}</AppText>
          <AppText color="secondary">{common.ageLabel(scan.record.age)}</AppText>
        </View>
      </View>
      <Notice
        {...FLAG_ICONS[list === 'ban' ? 'banned' : 'vip']}
        message={lists.consequence[list]}
      />
      <NoteField list={list} value={draft.note} onChangeText={(note) => updateDraft({ note })} />
    </StackScreen>
  );
}

function FirstPhoto({ entry }: { entry: ListEntry }): ReactNode {
  const { lists } = useMessages();
  const { database } = useStorage();
  // The decision is already stored, so every way out leads to Scan and none back to Result.
  useAndroidBackButton(true, closeScan);

  async function savePhoto(photoUri: string): Promise<void> {
    await saveEntryPhoto(database, entry.id, photoUri);
    closeScan();
  }

  return (
    <>
      <Stack.Screen options={{ headerShown: false, gestureEnabled: false }} />
      <PhotoCapture
        title={lists.saved[entry.list]}
        dismissLabel={lists.skipPhoto}
        savePhoto={savePhoto}
        onDismiss={closeScan}
      />
    </>
  );
}
