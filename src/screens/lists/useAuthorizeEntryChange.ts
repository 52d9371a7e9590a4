import { useRequestAuthorization } from '@/contexts/managerStore';
import type { ListName } from '@/storage/listEntries';

/** The manager PIN guards changes to bans. Anyone may change a VIP entry. */
export function useAuthorizeEntryChange(list: ListName): () => Promise<boolean> {
  const requestAuthorization = useRequestAuthorization();
  return async () => list === 'vip' || (await requestAuthorization());
}
