import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Portrait } from '@/components/Portrait';
import { RowGroup } from '@/components/RowGroup';
import { DetailRow } from '@/components/rows';
import { describeChipOutcome } from '@/components/verdict/chipOutcome';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAnnouncement } from '@/contexts/useAnnouncement';
import { useIsCompactHeight } from '@/contexts/windowSize';
import { formatAge } from '@/lang/formatters';
import { formatHolderName } from '@/rules/holderName';
import type { ChipResult, Scan } from '@/workflows/scan';

import { ChipFrame } from './ChipFrame';

interface ChipReportViewProps {
  chip: ChipResult;
  scan: Scan;
  onRescan: () => void;
}

export function ChipReportView({ chip, scan, onRescan }: ChipReportViewProps): ReactNode {
  const { messages, formatIssuer } = useLocalization();
  const text = messages.chip;
  const { outcome, document } = chip;
  const { icon, iconColor, title, detail } = describeChipOutcome(messages, chip);
  const name = formatHolderName(document ?? scan.document);
  const isValid = outcome.status === 'valid';
  const offersRescan = outcome.status === 'unknown' && outcome.cause === 'printedTextDiffers';
  useAnnouncement(`${title}. ${detail}`);

  return (
    <ChipFrame
      footer={
        <>
          {offersRescan && <Button label={text.rescan} variant="secondary" onPress={onRescan} />}
          <Button label={text.backToResult} onPress={() => router.back()} />
        </>
      }
    >
      <View style={layout.centered}>
        <Portrait
          photoUri={chip.portraitUri}
          name={name}
          width={useIsCompactHeight() ? 150 : 226}
        />
      </View>
      <View>
        <View style={layout.centeredRow}>
          <Icon name={icon} color={iconColor} size={28} />
          <AppText variant="figure" color={iconColor} role="heading" style={layout.shrink}>
            {title}
          </AppText>
        </View>
        <AppText color="secondary" isCentered>
          {detail}
        </AppText>
      </View>
      {document !== null && (
        <RowGroup>
          <DetailRow
            label={text.name}
            value={isValid ? `${name}, ${formatAge(scan.record.age)}` : name}
          />
          <DetailRow
            label={isValid ? text.signedBy : messages.result.issuer}
            value={formatIssuer(document)}
          />
          <DetailRow
            label={text.printedDetails}
            value={chip.matchesPrintedData ? text.matchesChip : text.differsFromChip}
          />
          <DetailRow label={text.copyCheck} value={text.cloneChecks[chip.cloneCheck]} />
        </RowGroup>
      )}
    </ChipFrame>
  );
}
