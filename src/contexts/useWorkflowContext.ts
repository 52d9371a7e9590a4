import { useMemo } from 'react';

import type { WorkflowContext } from '@/workflows/workflowContext';

import { useServices } from './ServicesContext';
import { useDoorRules } from './settingsStore';
import { useStorage } from './StorageContext';

export function useWorkflowContext(): WorkflowContext {
  const services = useServices();
  const { database, computeKeyedHash } = useStorage();
  const rules = useDoorRules();
  return useMemo(
    () => ({ services, database, computeKeyedHash, rules }),
    [services, database, computeKeyedHash, rules],
  );
}
