import {
  findAvailableUpdate,
  type FirmwareImage,
  type FirmwareTarget,
  isBatterySufficient,
} from '@/domain/firmware';
import { readAmplifier } from '@/link/amplifierCommands';
import { updateFirmware } from '@/session/firmware/firmwareUpdate';
import { INITIAL_PROGRESS, type UpdateProgress } from '@/session/firmware/updateProgress';
import { createThrottle } from '@/session/timing/throttle';

import type { RunningUpdate } from './firmwareStore';
import type { ConnectionActions } from '../session/connectionActions';
import { selectCanStartOperation } from '../session/sessionStore';
import { resumeSession } from '../session/sessionTransitions';
import type { PlanRunner } from '../settings/planRunner';
import type { ActionContext } from '../stores';

const PROGRESS_INTERVAL_MS = 200;

interface UpdateRequest {
  image: FirmwareImage;
  moduleId: string;
  ampSerial: string;
}

export function createFirmwareActions(
  context: ActionContext,
  { runExclusive }: PlanRunner,
  connection: ConnectionActions,
) {
  const { link, services, firmwareStore, sessionStore } = context;
  const progressThrottle = createThrottle(PROGRESS_INTERVAL_MS);
  let updateController = new AbortController();

  function getRunningUpdate(): RunningUpdate | null {
    const { update } = firmwareStore.getState();
    return update?.status === 'running' ? update : null;
  }

  function changeRunningUpdate(changes: Partial<RunningUpdate>) {
    const update = getRunningUpdate();
    if (update) firmwareStore.setState({ update: { ...update, ...changes } });
  }

  /** Throttles byte counts. A new step is published at once, because cancelling depends on it. */
  function publishProgress(progress: UpdateProgress) {
    if (progress.step !== getRunningUpdate()?.progress.step) progressThrottle.cancelTask();
    progressThrottle.scheduleTask(() => changeRunningUpdate({ progress }));
  }

  async function refreshBattery(): Promise<number | null> {
    const level = await services.device.getBatteryLevel();
    const batteryPercent = level === null ? null : Math.round(level * 100);
    firmwareStore.setState({ batteryPercent });
    return batteryPercent;
  }

  function enterUpdatingState(target: FirmwareTarget): UpdateRequest | null {
    const session = sessionStore.getState();
    const { module, amplifier } = session;
    if (!module || !amplifier || !selectCanStartOperation(session)) return null;
    const image = findAvailableUpdate(services.firmware.images, amplifier, target);
    if (!image) return null;

    updateController = new AbortController();
    sessionStore.setState({ connection: 'updating' });
    firmwareStore.setState({
      update: { status: 'running', image, progress: INITIAL_PROGRESS, isCancelling: false },
    });
    return { image, moduleId: module.id, ampSerial: amplifier.ampSerial };
  }

  async function leaveUpdatingState() {
    const snapshot = await readAmplifier(link).catch(() => null);
    if (snapshot) resumeSession(context, snapshot);
    else connection.handleLinkLoss();
  }

  async function startUpdate(target: FirmwareTarget) {
    if (!isBatterySufficient(await refreshBattery())) return;
    const request = await runExclusive(() => enterUpdatingState(target));
    if (!request) return;

    services.device.setKeepAwake(true);
    try {
      const { signal } = updateController;
      const result = await updateFirmware(link, services, {
        ...request,
        signal,
        onProgress: publishProgress,
      });
      await leaveUpdatingState();
      firmwareStore.setState({ update: { ...result, image: request.image } });
    } finally {
      progressThrottle.cancelTask();
      services.device.setKeepAwake(false);
    }
  }

  /** Has no effect once the device has been told to verify the image. */
  function cancelUpdate() {
    if (getRunningUpdate()?.progress.step !== 'transfer') return;
    changeRunningUpdate({ isCancelling: true });
    updateController.abort();
  }

  return { refreshBattery, startUpdate, cancelUpdate };
}
