import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Keypad } from '@/components/Keypad';
import { layout } from '@/components/layout';
import { VerdictScreen } from '@/components/verdict/VerdictScreen';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useDoorRules } from '@/contexts/settingsStore';
import { useAnnouncement } from '@/contexts/useAnnouncement';
import { useIsCompactHeight } from '@/contexts/windowSize';
import { type CalendarDate, getLocalDate } from '@/documents/calendarDate';
import { type TypedDateError, validateTypedBirthDate } from '@/rules/typedBirthDate';

import { DateFields } from './DateFields';
import { appendDigit, createKeypadEntry, deleteDigit, type KeypadEntry } from './keypadEntry';

export function BirthDateEntry({
  onComplete,
}: {
  onComplete: (date: CalendarDate) => void;
}): ReactNode {
  const { messages, isMonthFirst } = useLocalization();
  const text = messages.manualCheck;
  const { getNow } = useServices();
  const isCompact = useIsCompactHeight();
  const [entry, setEntry] = useState(() => createKeypadEntry(isMonthFirst));
  const [error, setError] = useState<string | null>(null);
  useAnnouncement(text.title);
  useAnnouncement(error);

  function describeError(error: TypedDateError): string {
    return error.code === 'dayOutOfRange'
      ? text.dayOutOfRange(error.dayCount)
      : text.errors[error.code];
  }

  function updateEntry(nextEntry: KeypadEntry): void {
    const result = validateTypedBirthDate(nextEntry.typedDate, getLocalDate(getNow()));
    const isInvalid = result.status === 'invalid';
    setEntry(isInvalid ? { ...nextEntry, activeField: result.field } : nextEntry);
    setError(isInvalid ? describeError(result.error) : null);
    if (result.status === 'valid') onComplete(result.birthDate);
  }

  return (
    <VerdictScreen
      verdict="amber"
      ageLimit={useDoorRules().ageLimit}
      footer={
        <>
          {error !== null && (
            <View style={layout.centeredRow}>
              <Icon name="alert-circle" />
              <AppText variant="label" style={layout.shrink}>
                {error}
              </AppText>
            </View>
          )}
          <DateFields
            entry={entry}
            onSelect={(activeField) => setEntry({ ...entry, activeField })}
          />
          <Keypad
            onDigit={(digit) => updateEntry(appendDigit(entry, digit))}
            onDelete={() => updateEntry(deleteDigit(entry))}
          />
        </>
      }
    >
      <View style={[layout.grow, layout.centered, layout.tileColumn]}>
        {!isCompact && <Icon name="warning" size={60} />}
        <AppText variant={isCompact ? 'name' : 'verdict'} role="heading" isCentered>
          {text.title}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} color="secondary" isCentered>
          {`${text.instruction}\n${text.notLogged}`}
        </AppText>
      </View>
    </VerdictScreen>
  );
}
