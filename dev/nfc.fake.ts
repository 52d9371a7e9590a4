import { toByteArray as decodeBase64 } from 'base64-js';

import { ChipError, type Transceive } from '@/chip/transport';
import type { CryptoProvider, Nfc, NfcAvailability } from '@/services';

import type { FakeCamera } from './camera.fake';
import { createSimulatedChip } from './chip/simulatedChip';
import { waitMs } from './delay';

interface NfcDelays {
  /** Until the document is held against the phone. */
  placementDelayMs: number;
  apduDelayMs: number;
}

export interface FakeNfc extends Nfc {
  state: NfcDelays & { availability: NfcAvailability };
}

/** Presents the simulated chip of the specimen that `camera` saw last. */
export function createFakeNfc(
  camera: Pick<FakeCamera, 'state'>,
  getRandomBytes: CryptoProvider['getRandomBytes'],
  delays: NfcDelays = { placementDelayMs: 0, apduDelayMs: 0 },
): FakeNfc {
  const state: FakeNfc['state'] = { availability: 'enabled', ...delays };

  async function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
    await waitMs(delayMs);
    if (signal.aborted) throw new ChipError('cancelled', 'The session was aborted');
  }

  function connectChip(): Transceive {
    const { lines, chip } = camera.state.lastSpecimen ?? {};
    if (!lines || !chip) throw new ChipError('noChip', 'The specimen has no chip');
    const portrait = decodeBase64(chip.portraitBase64);
    return createSimulatedChip({
      mrzLines: lines,
      portrait,
      profile: chip.profile,
      getRandomBytes,
    });
  }

  return {
    state,
    getAvailability: () => Promise.resolve(state.availability),
    openSettings: () => {
      state.availability = 'enabled';
    },
    runSession: async ({ signal }, read) => {
      await waitUnlessAborted(state.placementDelayMs, signal);
      const transceive = connectChip();
      return read({
        transceive: (command) =>
          waitUnlessAborted(state.apduDelayMs, signal).then(() => transceive(command)),
        showMessage: () => undefined,
      });
    },
  };
}
