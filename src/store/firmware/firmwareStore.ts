import { createStore } from 'zustand/vanilla';

import type { FirmwareImage } from '@/domain/firmware';
import type { UpdateResult } from '@/session/firmware/firmwareUpdate';
import type { UpdateProgress } from '@/session/firmware/updateProgress';

export interface RunningUpdate {
  status: 'running';
  image: FirmwareImage;
  progress: UpdateProgress;
  isCancelling: boolean;
}

export type FinishedUpdate = UpdateResult & { image: FirmwareImage };

export interface FirmwareState {
  /** The running update, or the result of the last one on this amplifier. */
  update: RunningUpdate | FinishedUpdate | null;
  /** Null when the level is unknown, and undefined before the first reading. */
  batteryPercent: number | null | undefined;
}

export function createFirmwareStore() {
  return createStore<FirmwareState>(() => ({ update: null, batteryPercent: undefined }));
}
