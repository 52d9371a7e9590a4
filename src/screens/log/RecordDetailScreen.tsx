import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { MissingItem } from '@/components/MissingItem';
import { QueryFallback } from '@/components/QueryFallback';
import { StackScreen } from '@/components/StackScreen';
import { DecisionControls } from '@/components/verdict/DecisionControls';
import { useTonight } from '@/contexts/clockStore';
import { useMessages } from '@/contexts/LocalizationContext';
import { useStorage } from '@/contexts/StorageContext';
import { useDatabaseQuery } from '@/contexts/useDatabaseQuery';
import { useWriteAction } from '@/contexts/useWriteAction';
import type { NightKey } from '@/rules/night';
import { findScanRecord, type ScanRecord } from '@/storage/scanRecords';
import { refreshPendingRecord } from '@/workflows/lookUpGuest';
import { type Decision, recordDecision } from '@/workflows/recordDecision';

import { RecordSummary } from './RecordSummary';
import { useDeleteRecord } from './useDeleteRecord';

export function RecordDetailScreen(): ReactNode {
  const { log } = useMessages();
  const { id } = useLocalSearchParams<{ id: string }>();
  const tonight = useTonight();
  const query = useDatabaseQuery(['record', id, tonight], async (database) => {
    const record = await findScanRecord(database, id);
    return record && isDecidable(record, tonight) ? refreshPendingRecord(database, record) : record;
  });
  if (!query.isSuccess) return <QueryFallback query={query} />;
  return query.data ? <RecordDetail record={query.data} /> : <MissingItem {...log.missing} />;
}

function isDecidable(record: ScanRecord, tonight: NightKey): boolean {
  return record.outcome === 'pending' && record.nightKey === tonight;
}

function RecordDetail({ record }: { record: ScanRecord }): ReactNode {
  const { log } = useMessages();
  const { database } = useStorage();
  const runWrite = useWriteAction();
  const deleteRecord = useDeleteRecord(record.id, () => router.back());
  const canDecide = isDecidable(record, useTonight());

  function submitDecision(decision: Decision): void {
    runWrite(() => recordDecision(database, record, decision));
  }

  return (
    <DecisionControls assessment={record} onDecide={submitDecision}>
      {(decisionButtons) => (
        <StackScreen footer={canDecide && decisionButtons}>
          <RecordSummary record={record} />
          <Button label={log.deleteScan} variant="destructive" onPress={deleteRecord} />
        </StackScreen>
      )}
    </DecisionControls>
  );
}
