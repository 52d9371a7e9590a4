import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { DetailRow } from '@/components/rows';
import { Card } from '@/components/Surface';
import { CheckList } from '@/components/verdict/CheckList';
import { FLAG_ICONS } from '@/components/verdict/flagIcons';
import { getHeadline, VERDICT_ICONS } from '@/components/verdict/headline';
import { useLocalization } from '@/contexts/LocalizationContext';
import { PaletteContext } from '@/contexts/PaletteContext';
import { formatAge, formatInitials } from '@/lang/formatters';
import type { ScanRecord } from '@/storage/scanRecords';
import { VERDICT_PALETTES } from '@/theme';

import { describeOutcome } from './describeOutcome';

/** The verdict of a stored scan, the flags and checks that explain it, and its facts. */
export function RecordSummary({ record }: { record: ScanRecord }): ReactNode {
  const { messages, formatDate, formatTime, formatIssuer } = useLocalization();
  const { common, log, result, settings } = messages;
  return (
    <>
      <PaletteContext value={VERDICT_PALETTES[record.verdict]}>
        <Card fill="page" accessible style={layout.row}>
          <Icon name={VERDICT_ICONS[record.verdict]} size={34} />
          <View style={layout.fill}>
            <AppText variant="heading">{getHeadline(messages, record)}</AppText>
            <AppText color="secondary">{formatInitials(record.initials)}</AppText>
          </View>
          <AppText variant="display" aria-label={common.ageLabel(record.age)}>
            {formatAge(record.age)}
          </AppText>
        </Card>
      </PaletteContext>
      {record.flags.map((flag) => (
        <Notice
          key={flag}
          {...FLAG_ICONS[flag]}
          title={result.flags[flag].title}
          message={result.flags[flag].detail}
        />
      ))}
      <CheckList checks={record.checks} ageLimit={record.ageLimit} />
      <RowGroup>
        <DetailRow label={log.decision} value={describeOutcome(messages, record)} />
        <DetailRow
          label={log.scanned}
          value={`${formatDate(record.scannedAt)}, ${formatTime(record.scannedAt)}`}
        />
        <DetailRow label={log.document} value={result.categories[record.category]} />
        <DetailRow label={result.issuer} value={formatIssuer(record)} />
        <DetailRow label={settings.ageLimit} value={String(record.ageLimit)} />
      </RowGroup>
    </>
  );
}
