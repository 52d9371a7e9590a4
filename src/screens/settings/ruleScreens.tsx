import type { ComponentType, ReactNode } from 'react';

import { Button } from '@/components/Button';
import {
  AgeLimitField,
  CutoffField,
  RetentionField,
  type RuleFieldProps,
} from '@/components/ruleFields';
import { StackScreen } from '@/components/StackScreen';
import { useMessages } from '@/contexts/LocalizationContext';
import { useDoorRules } from '@/contexts/settingsStore';
import { useDraft } from '@/contexts/useDraft';
import { useSaveDoorRules } from '@/contexts/useSaveDoorRules';
import { useWriteAction } from '@/contexts/useWriteAction';

export function AgeLimitScreen(): ReactNode {
  return <RuleEditor Field={AgeLimitField} />;
}

export function NightCutoffScreen(): ReactNode {
  return <RuleEditor Field={CutoffField} />;
}

export function RetentionScreen(): ReactNode {
  return <RuleEditor Field={RetentionField} />;
}

/** A rule applies on Save, so that passing through a low retention value deletes nothing. */
function RuleEditor({ Field }: { Field: ComponentType<RuleFieldProps> }): ReactNode {
  const { common } = useMessages();
  const saveRules = useSaveDoorRules();
  const runWrite = useWriteAction();
  const { draft, updateDraft, hasChanges, closeEditor } = useDraft(useDoorRules());

  async function saveDraft(): Promise<void> {
    if (!hasChanges || (await saveRules(draft))) closeEditor();
  }

  return (
    <StackScreen footer={<Button label={common.save} onPress={() => runWrite(saveDraft)} />}>
      <Field rules={draft} onChange={updateDraft} />
    </StackScreen>
  );
}
