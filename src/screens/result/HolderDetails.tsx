import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { getDateParts } from '@/documents/calendarDate';
import type { DocumentDate, ParsedDocument } from '@/documents/document';
import type { Localization } from '@/lang/localization';
import { formatHolderName } from '@/rules/holderName';
import { SPACING } from '@/theme';

export function HolderDetails({ document }: { document: ParsedDocument }): ReactNode {
  const localization = useLocalization();
  const { result } = localization.messages;
  const facts = [
    { label: result.born, value: formatDocumentDate(localization, document.dob) },
    { label: result.expires, value: formatDocumentDate(localization, document.expiry) },
    { label: result.issuer, value: localization.formatIssuer(document) },
  ];
  return (
    <View style={layout.tileColumn}>
      <AppText variant="name" isCentered>
        {formatHolderName(document) || result.noName}
      </AppText>
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="caption" color="secondary" isCentered>
              {label}
            </AppText>
            <AppText variant="control" isCentered>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Shows only the parts that the document encodes, and no date that failed its check digit. */
function formatDocumentDate(localization: Localization, date: DocumentDate | null): string {
  const { result } = localization.messages;
  if (date === null) return result.notStated;
  if (!date.isReliable) return result.unverified;
  if (date.earliest === date.latest) return localization.formatDate(date.latest);
  const { year, month } = getDateParts(date.latest);
  const isMonthKnown = getDateParts(date.earliest).month === month;
  return isMonthKnown ? localization.formatMonthAndYear(date.latest) : String(year);
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fact: { flexGrow: 1, minWidth: 96, maxWidth: '100%' },
});
