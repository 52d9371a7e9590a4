import type { ReactNode } from 'react';

import { useMessages } from '@/contexts/LocalizationContext';
import {
  type EntryTextError,
  MAX_ENTRY_TEXT_LENGTH,
  validateName,
  validateNote,
} from '@/rules/entryText';
import type { ListName } from '@/storage/listEntries';

import { TextField } from './TextField';

interface EntryFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

export function NameField(props: EntryFieldProps): ReactNode {
  const { lists } = useMessages();
  const error = useErrorMessage(validateName(props.value));
  return (
    <TextField
      label={lists.name}
      error={error}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NoteField({ list, ...props }: EntryFieldProps & { list: ListName }): ReactNode {
  const { lists } = useMessages();
  const error = useErrorMessage(validateNote(props.value));
  return (
    <TextField
      label={lists.note}
      placeholder={lists.notePlaceholder[list]}
      error={error}
      multiline
      {...props}
    />
  );
}

function useErrorMessage(error: EntryTextError | null): string | null {
  const { lists } = useMessages();
  const messages = { required: lists.nameRequired, tooLong: lists.tooLong(MAX_ENTRY_TEXT_LENGTH) };
  return error === null ? null : messages[error];
}
