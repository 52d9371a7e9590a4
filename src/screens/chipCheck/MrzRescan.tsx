import { type ReactNode, useState } from 'react';

import { CameraGuide, CARD_ASPECT_RATIO } from '@/components/camera/CameraGuide';
import { CameraHint } from '@/components/camera/CameraHint';
import { CameraScreen } from '@/components/camera/CameraScreen';
import { TorchButton } from '@/components/camera/TorchButton';
import { useCamera } from '@/components/camera/useCamera';
import { CloseButton } from '@/components/headerControls';
import { useMessages } from '@/contexts/LocalizationContext';
import { updateOpenScan } from '@/contexts/scanStore';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/contexts/useAnnouncement';
import { useWorkflowContext } from '@/contexts/useWorkflowContext';
import { useWriteAction } from '@/contexts/useWriteAction';
import { isRescanOf } from '@/rules/sameDocument';
import { type Detection, DocumentDetector } from '@/workflows/documentDetector';
import { applyRescan } from '@/workflows/evaluateScan';
import type { Scan } from '@/workflows/scan';

/** Reads the open scan's MRZ again after the chip rejected or contradicted it. */
export function MrzRescan({ scan, onComplete }: { scan: Scan; onComplete: () => void }): ReactNode {
  const { chip } = useMessages();
  const {
    camera: { DocumentCamera },
    getNow,
  } = useServices();
  const context = useWorkflowContext();
  const runWrite = useWriteAction();
  const camera = useCamera();
  const [detector] = useState(() => new DocumentDetector());
  const [hint, setHint] = useState(chip.rescanHint);
  useAnnouncement(hint.title);

  function handleDetection(detection: Detection): void {
    if (detection.type !== 'document') return;
    if (!isRescanOf(scan.document, detection.document)) {
      setHint(chip.rescanMismatch);
      return;
    }
    runWrite(async () => {
      updateOpenScan(await applyRescan(context, scan, detection.document));
      onComplete();
    });
  }

  return (
    <CameraScreen
      camera={camera}
      preview={
        <DocumentCamera
          isTorchOn={camera.isTorchOn}
          zoom={0}
          onBarcode={(payload) => handleDetection(detector.addBarcode(payload, getNow()))}
          onTextFrame={(lines) => handleDetection(detector.addTextFrame(lines, getNow()))}
          onError={camera.reportFailure}
        />
      }
      header={<CloseButton />}
      footer={<TorchButton camera={camera} />}
    >
      <CameraGuide aspectRatio={CARD_ASPECT_RATIO} />
      <CameraHint {...hint} />
    </CameraScreen>
  );
}
