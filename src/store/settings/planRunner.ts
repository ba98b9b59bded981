import PQueue from 'p-queue';

import type { AmpSettings, SettingChange } from '@/domain/settings/ampSettings';
import { diffSettings, hasDifferences, pickSettings } from '@/domain/settings/operations';
import { buildWritePlan } from '@/domain/settings/writePlan';
import { executeWritePlan } from '@/session/settings/executeWritePlan';

import type { EditActions } from './editActions';
import { refreshSettings } from './refreshSettings';
import { confirmSetting } from './settingsStore';
import type { ActionContext } from '../stores';

export interface PlanProgress {
  confirmedCount: number;
  totalCount: number;
}

interface PlanOptions {
  /** Proves the result with a re-read of every setting. A failed plan always re-reads. */
  shouldVerify?: boolean;
  onProgress?: (progress: PlanProgress) => void;
}

export interface PlanOutcome {
  /** True if the amplifier is known to hold every value of the target. */
  isComplete: boolean;
  /** Every planned change, if the amplifier's state is unknown. */
  appliedChanges: SettingChange[];
}

export type PlanRunner = ReturnType<typeof createPlanRunner>;

export function createPlanRunner(context: ActionContext, edits: EditActions) {
  const { link, sessionStore, settingsStore } = context;
  const queue = new PQueue({ concurrency: 1 });
  queue.on('idle', () => sessionStore.setState({ isBusy: false }));

  /** Locks the controls, and runs `task` once earlier tasks and live writes have settled. */
  function runExclusive<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    sessionStore.setState({ isBusy: true });
    return queue.add(async () => {
      await edits.finishEdits();
      return task();
    });
  }

  /** Must be called within `runExclusive`. */
  async function writeSettings(
    target: AmpSettings,
    { shouldVerify = false, onProgress }: PlanOptions = {},
  ): Promise<PlanOutcome> {
    const initialSettings = settingsStore.getState().confirmedSettings;
    const plan = buildWritePlan(initialSettings, target);
    const plannedKeys = plan.flat().map(({ key }) => key);

    let confirmedCount = 0;
    let isStateKnown = await executeWritePlan(link, plan, (change) => {
      confirmSetting(settingsStore, change);
      confirmedCount += 1;
      onProgress?.({ confirmedCount, totalCount: plannedKeys.length });
    });
    if (shouldVerify || !isStateKnown) isStateKnown = await refreshSettings(context);
    if (!isStateKnown) return { isComplete: false, appliedChanges: plan.flat() };

    const { confirmedSettings } = settingsStore.getState();
    return {
      isComplete: !hasDifferences(confirmedSettings, target),
      appliedChanges: diffSettings(initialSettings, pickSettings(confirmedSettings, plannedKeys)),
    };
  }

  return { runExclusive, writeSettings };
}
