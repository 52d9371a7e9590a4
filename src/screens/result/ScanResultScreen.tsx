import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { CheckList } from '@/components/verdict/CheckList';
import { DecisionControls } from '@/components/verdict/DecisionControls';
import { VerdictHero } from '@/components/verdict/VerdictHero';
import { VerdictScreen } from '@/components/verdict/VerdictScreen';
import { useMessages } from '@/contexts/LocalizationContext';
import { closeScan, setLastDecision, useScanStore } from '@/contexts/scanStore';
import { useStorage } from '@/contexts/StorageContext';
import { useWriteAction } from '@/contexts/useWriteAction';
import { type Decision, recordDecision } from '@/workflows/recordDecision';
import type { Scan } from '@/workflows/scan';

import { GuestBanners } from './GuestBanners';
import { GuestNotes } from './GuestNotes';
import { HolderDetails } from './HolderDetails';
import { SecondaryActions } from './SecondaryActions';

// A thumb on its way to the torch or Undo must not land on Admit.
const TAP_DELAY_MS = 400;

export function ScanResultScreen(): ReactNode {
  const scan = useScanStore((state) => state.scan);
  return scan && <ScanResult scan={scan} />;
}

function ScanResult({ scan }: { scan: Scan }): ReactNode {
  const { result } = useMessages();
  const { database } = useStorage();
  const runWrite = useWriteAction();
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  const { record } = scan;

  useEffect(() => {
    const timeout = setTimeout(() => setAcceptsTaps(true), TAP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  function submitDecision(decision: Decision): void {
    runWrite(async () => {
      setLastDecision({ scan, decidedRecord: await recordDecision(database, record, decision) });
      closeScan();
    });
  }

  return (
    <View style={[layout.fill, !acceptsTaps && styles.ignoresTaps]}>
      <DecisionControls assessment={record} onDecide={submitDecision}>
        {(decisionButtons) => (
          <VerdictScreen
            verdict={record.verdict}
            ageLimit={record.ageLimit}
            title={result.categories[record.category]}
            footer={
              <>
                <SecondaryActions scan={scan} />
                {decisionButtons}
              </>
            }
          >
            <VerdictHero assessment={record} />
            <GuestBanners scan={scan} />
            <HolderDetails document={scan.document} />
            <GuestNotes scan={scan} />
            <CheckList checks={record.checks} ageLimit={record.ageLimit} />
            <AppText variant="caption" color="secondary" isCentered>
              {result.matchFace}
            </AppText>
          </VerdictScreen>
        )}
      </DecisionControls>
    </View>
  );
}

const styles = StyleSheet.create({
  ignoresTaps: { pointerEvents: 'box-only' },
});
