import { foldText } from './text';

export const MAX_ENTRY_TEXT_LENGTH = 500;

export interface EntryText {
  displayName: string;
  note: string;
}

export type EntryTextError = 'required' | 'tooLong';

export function validateNote(note: string): EntryTextError | null {
  // Counts code points, so that an emoji is not two characters.
  return Array.from(note).length > MAX_ENTRY_TEXT_LENGTH ? 'tooLong' : null;
}

export function validateName(displayName: string): EntryTextError | null {
  return displayName.trim() === '' ? 'required' : validateNote(displayName);
}

/** Returns a search over `entries` that requires every word of its query, as literal text. */
export function createEntrySearch<Entry extends EntryText>(
  entries: Entry[],
): (query: string) => Entry[] {
  const texts = entries.map(({ displayName, note }) => foldText(`${displayName} ${note}`));
  return (query) => {
    const words = foldText(query).split(/\s+/);
    return entries.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}
