import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type {
  Camera,
  CameraPermission,
  DocumentCameraProps,
  PortraitCameraProps,
} from '@/services';

import type { Specimen } from './specimens/buildSpecimen';
import { getPortraitUri } from './specimens/portraits';
import { PortraitScene, SpecimenScene } from './specimens/scenes';
import { createSpecimens } from './specimens/specimens';

export const FRAME_INTERVAL_MS = 200;

export interface FakeCamera extends Camera {
  state: {
    permission: CameraPermission;
    isBroken: boolean;
    /** What the camera emits in each frame. The guest takes it away when the camera stops. */
    specimenInView: Specimen | null;
    lastSpecimen: Specimen | null;
    /** The text that recognition finds in the next portrait. */
    portraitTextLines: string[];
  };
  showSpecimen: (specimen: Specimen | null) => void;
}

/** Emits raw barcode payloads and OCR lines, as the phone's camera does. */
export function createFakeCamera(getNow: () => Date): FakeCamera {
  const state: FakeCamera['state'] = {
    permission: 'granted',
    isBroken: false,
    specimenInView: null,
    lastSpecimen: null,
    portraitTextLines: [],
  };

  function showSpecimen(specimen: Specimen | null): void {
    state.specimenInView = specimen;
    state.lastSpecimen = specimen ?? state.lastSpecimen;
  }

  function DocumentCamera({
    onBarcode,
    onTextFrame,
    onError,
    ...view
  }: DocumentCameraProps): ReactNode {
    const [specimens] = useState(() => Object.values(createSpecimens(getNow())));
    const emitFrame = useEffectEvent(() => {
      if (state.isBroken) onError();
      const { payload, lines = [] } = state.specimenInView ?? {};
      if (payload !== undefined) onBarcode(payload);
      onTextFrame(lines);
    });
    useEffect(() => {
      const interval = setInterval(() => emitFrame(), FRAME_INTERVAL_MS);
      return () => {
        clearInterval(interval);
        showSpecimen(null);
      };
    }, []);
    return (
      <SpecimenScene
        {...view}
        specimens={specimens}
        initialLabel={state.lastSpecimen?.label}
        onShow={showSpecimen}
      />
    );
  }

  function PortraitCamera({ ref, isTorchOn }: PortraitCameraProps): ReactNode {
    const photoUri = getPortraitUri(state.lastSpecimen?.portraitIndex ?? 0);
    useImperativeHandle(ref, () => ({
      capturePortrait: () => Promise.resolve({ photoUri, textLines: state.portraitTextLines }),
    }));
    return <PortraitScene isTorchOn={isTorchOn} photoUri={photoUri} />;
  }

  return {
    state,
    showSpecimen,
    DocumentCamera,
    PortraitCamera,
    getPermission: () => Promise.resolve(state.permission),
    requestPermission: () => {
      if (state.permission === 'denied') state.permission = 'granted';
      return Promise.resolve(state.permission);
    },
  };
}
