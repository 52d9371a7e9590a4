import type { DoorRules } from '@/rules/doorRules';
import type { Services } from '@/services';
import type { EncryptedStorage } from '@/storage/encryptedStorage';

/** What the scan workflows need from the running app. */
export interface WorkflowContext extends EncryptedStorage {
  services: Pick<Services, 'getNow' | 'crypto' | 'keyValueStore'>;
  rules: DoorRules;
}
