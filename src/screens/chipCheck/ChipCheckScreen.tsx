import { type ReactNode, useState } from 'react';

import { useScanStore } from '@/contexts/scanStore';
import type { Scan } from '@/workflows/scan';

import { ChipFailure } from './ChipFailure';
import { ChipProgressView } from './ChipProgressView';
import { ChipReportView } from './ChipReportView';
import { MrzRescan } from './MrzRescan';
import { useChipCheck } from './useChipCheck';

export function ChipCheckScreen(): ReactNode {
  const scan = useScanStore((state) => state.scan);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [isRescanning, setIsRescanning] = useState(false);

  if (scan === null) return null;
  // The camera and the NFC attempt are never mounted together: many phones cannot run both.
  if (isRescanning) return <MrzRescan scan={scan} onComplete={() => setIsRescanning(false)} />;
  return (
    <ChipAttempt
      key={attemptNumber}
      scan={scan}
      onRetry={() => setAttemptNumber(attemptNumber + 1)}
      onRescan={() => setIsRescanning(true)}
    />
  );
}

interface ChipAttemptProps {
  scan: Scan;
  onRetry: () => void;
  onRescan: () => void;
}

function ChipAttempt({ scan, onRetry, onRescan }: ChipAttemptProps): ReactNode {
  const state = useChipCheck(scan);
  switch (state.status) {
    case 'running':
      return <ChipProgressView progress={state.progress} />;
    case 'failed':
      return <ChipFailure code={state.code} onRetry={onRetry} onRescan={onRescan} />;
    case 'complete':
      return <ChipReportView chip={state.chip} scan={scan} onRescan={onRescan} />;
  }
}
