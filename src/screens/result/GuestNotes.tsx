import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { layout } from '@/components/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { getBirthday, getLocalDate } from '@/documents/calendarDate';
import { getExactDate } from '@/documents/document';
import type { Localization } from '@/lang/localization';
import type { Scan } from '@/workflows/scan';

interface GuestNote {
  icon: IconName;
  text: string;
}

/** Facts that help staff and never change the colour. */
export function GuestNotes({ scan }: { scan: Scan }): ReactNode {
  return listGuestNotes(useLocalization(), scan).map(({ icon, text }) => (
    <View key={icon} style={layout.centeredRow}>
      <Icon name={icon} size={16} />
      <AppText variant="detail" style={layout.shrink}>
        {text}
      </AppText>
    </View>
  ));
}

function listGuestNotes(
  { messages: { result }, formatDate }: Localization,
  { document, record, guest }: Scan,
): GuestNote[] {
  const { age, ageLimit, scannedAt } = record;
  const birthDate = getExactDate(document.dob);
  const notes: GuestNote[] = [];

  if (birthDate !== null && age !== null) {
    if (getBirthday(birthDate, age) === getLocalDate(new Date(scannedAt))) {
      notes.push({ icon: 'gift', text: result.birthday });
    }
    if (age < ageLimit) {
      const limitDate = formatDate(getBirthday(birthDate, ageLimit));
      notes.push({ icon: 'calendar-clear', text: result.reachesLimit(ageLimit, limitDate) });
    }
  }
  if (guest !== null && guest.earlierVisitCount > 0) {
    notes.push({ icon: 'time', text: result.earlierVisits(guest.earlierVisitCount) });
  }
  if (document.under21Layout === true) {
    notes.push({ icon: 'id-card', text: result.verticalCard });
  }
  return notes;
}
