import { router, usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useMessages } from './LocalizationContext';
import { useDialogs } from './useDialogs';

interface Draft<Value> {
  draft: Value;
  hasChanges: boolean;
  updateDraft: (changes: Partial<Value>) => void;
  /** Leaves the screen without asking. Call it after a save. */
  closeEditor: () => void;
}

/** Holds unsaved edits to `savedValue`, and asks before leaving the screen would lose them. */
export function useDraft<Value extends object>(savedValue: Value): Draft<Value> {
  const { common } = useMessages();
  const { requestConfirmation } = useDialogs();
  const [edits, setEdits] = useState<Partial<Value>>({});
  const draft = { ...savedValue, ...edits };
  const editedKeys = Object.keys(edits) as (keyof Value)[];
  const hasChanges = editedKeys.some((key) => edits[key] !== savedValue[key]);

  const allowRemoval = usePreventRemove(hasChanges, ({ repeat: repeatNavigation }) => {
    void requestConfirmation(common.discardChanges).then((isConfirmed) => {
      if (!isConfirmed) return;
      setEdits({});
      repeatNavigation();
    });
  });

  return {
    draft,
    hasChanges,
    updateDraft: (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes })),
    closeEditor: () => {
      setEdits({});
      allowRemoval();
      router.back();
    },
  };
}
