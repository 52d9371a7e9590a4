import { useRequestAuthorization } from '@/contexts/managerStore';
import { useStorage } from '@/contexts/StorageContext';
import { useWriteAction } from '@/contexts/useWriteAction';
import { deleteScanRecord } from '@/storage/scanRecords';

/** Returns a function that deletes the record, after the manager PIN where one is set. */
export function useDeleteRecord(recordId: string, onDeleted?: () => void): () => void {
  const { database } = useStorage();
  const requestAuthorization = useRequestAuthorization();
  const runWrite = useWriteAction();
  return () =>
    runWrite(async () => {
      if (!(await requestAuthorization())) return;
      await deleteScanRecord(database, recordId);
      onDeleted?.();
    });
}
