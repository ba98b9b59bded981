import pTimeout from 'p-timeout';

import { type FirmwareImage, isImageInstalled } from '@/domain/firmware';
import { endTransfer } from '@/link/firmwareCommands';
import { hasErrorCode } from '@/link/linkError';
import type { ModuleLink } from '@/link/moduleLink';
import type { Services } from '@/services/services';

import { transferFirmware } from './firmwareTransfer';
import {
  createProgressTracker,
  type ProgressTracker,
  type UpdateProgress,
  type UpdateStep,
} from './updateProgress';
import { reopenConnection } from '../connection/openConnection';
import { waitForDelay } from '../timing/waitForDelay';

const LOAD_TIMEOUT_MS = 10_000;
const RESTART_TIMEOUT_MS = 15_000;
const RECONNECT_INTERVAL_MS = 2000;

export type UpdateFailure =
  | 'damagedImage'
  | 'transferFailed'
  | 'checksumMismatch'
  | 'moduleUnreachable'
  | 'amplifierChanged'
  | 'versionUnchanged';

export type UpdateResult =
  | { status: 'succeeded' | 'cancelled' }
  | { status: 'failed'; step: UpdateStep; failure: UpdateFailure };

interface UpdateOptions {
  image: FirmwareImage;
  moduleId: string;
  ampSerial: string;
  /** Cancels the transfer. It must not be aborted in a later step. */
  signal: AbortSignal;
  onProgress: (progress: UpdateProgress) => void;
}

class UpdateError extends Error {
  readonly failure: UpdateFailure;

  constructor(failure: UpdateFailure) {
    super(`Firmware update failed with ${failure}`);
    this.failure = failure;
  }
}

async function loadVerifiedBytes({ firmware, crypto }: Services, image: FirmwareImage) {
  const bytesPromise = pTimeout(firmware.loadImage(image), { milliseconds: LOAD_TIMEOUT_MS });
  const bytes = await bytesPromise.catch(() => null);
  if (bytes?.length === image.sizeBytes && (await crypto.computeSha256(bytes)) === image.checksum) {
    return bytes;
  }
  throw new UpdateError('damagedImage');
}

async function reconnectModule(link: ModuleLink, { moduleId, signal }: UpdateOptions) {
  const snapshot = await reopenConnection(link, {
    moduleId,
    signal,
    initialDelayMs: RECONNECT_INTERVAL_MS,
    intervalMs: RECONNECT_INTERVAL_MS,
  });
  if (!snapshot) throw new UpdateError('moduleUnreachable');
  return snapshot.amplifier;
}

async function verifyTransfer(link: ModuleLink, image: FirmwareImage) {
  try {
    await endTransfer(link, image.target);
  } catch (error) {
    if (hasErrorCode(error, 'checksumMismatch')) throw new UpdateError('checksumMismatch');
    // Without a reply the outcome is unknown. The version on the next connection determines it.
    if (!hasErrorCode(error, 'timeout', 'disconnected')) throw error;
  }
}

async function waitForRestart(link: ModuleLink) {
  if (!link.isConnected()) return;
  const controller = new AbortController();
  const stopWatchingLink = link.onLinkLost(() => controller.abort());
  await waitForDelay(RESTART_TIMEOUT_MS, controller.signal);
  stopWatchingLink();
  link.disconnectModule();
}

async function activateImage(link: ModuleLink, options: UpdateOptions, tracker: ProgressTracker) {
  tracker.startStep('verify');
  await verifyTransfer(link, options.image);
  tracker.startStep('restart');
  await waitForRestart(link);
  tracker.startStep('reconnect');
  const amplifier = await reconnectModule(link, options);
  if (!isImageInstalled(options.image, amplifier)) throw new UpdateError('versionUnchanged');
}

/** Succeeds only after the new version has been read on a new connection. Never rejects. */
export async function updateFirmware(
  link: ModuleLink,
  services: Services,
  options: UpdateOptions,
): Promise<UpdateResult> {
  const { image, signal, onProgress } = options;
  const tracker = createProgressTracker(image.sizeBytes, onProgress);
  try {
    await transferFirmware(link, {
      image,
      bytes: await loadVerifiedBytes(services, image),
      signal,
      async restoreLink() {
        tracker.recordLinkLoss();
        const { ampSerial } = await reconnectModule(link, options);
        if (ampSerial !== options.ampSerial) throw new UpdateError('amplifierChanged');
      },
      onBegin: tracker.recordTransferStart,
      onProgress: tracker.recordAcknowledgedBytes,
    });
    if (signal.aborted) return { status: 'cancelled' };
    await activateImage(link, options, tracker);
    return { status: 'succeeded' };
  } catch (error) {
    if (signal.aborted) return { status: 'cancelled' };
    const failure = error instanceof UpdateError ? error.failure : 'transferFailed';
    return { status: 'failed', step: tracker.getStep(), failure };
  }
}
