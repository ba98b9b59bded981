import type { SettingChange } from '@/domain/settings/ampSettings';
import type { WritePlan } from '@/domain/settings/writePlan';
import { writeSetting } from '@/link/amplifierCommands';
import type { ModuleLink } from '@/link/moduleLink';

/**
 * Pipelines the writes of each phase, and starts a phase once the previous one is confirmed.
 * The first failure cancels the remaining writes. Returns whether every write was confirmed.
 */
export async function executeWritePlan(
  link: ModuleLink,
  plan: WritePlan,
  onConfirmed: (change: SettingChange) => void,
): Promise<boolean> {
  const controller = new AbortController();

  async function writeChange(change: SettingChange) {
    try {
      await writeSetting(link, change, controller.signal);
      onConfirmed(change);
    } catch {
      controller.abort();
    }
  }

  for (const phase of plan) {
    await Promise.all(phase.map(writeChange));
    if (controller.signal.aborted) return false;
  }
  return true;
}
