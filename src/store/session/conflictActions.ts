import { hasDifferences } from '@/domain/settings/operations';

import type { PlanRunner } from '../settings/planRunner';
import type { ActionContext } from '../stores';

export function createConflictActions(
  { sessionStore, settingsStore, showToast }: ActionContext,
  { runExclusive, writeSettings }: PlanRunner,
) {
  function keepAmplifierSettings() {
    const { conflict } = sessionStore.getState();
    if (!conflict || conflict.isRestoring) return;
    const { confirmedSettings } = settingsStore.getState();
    const dirty = conflict.wasDirty || hasDifferences(confirmedSettings, conflict.sessionSettings);
    sessionStore.setState({ conflict: null, dirty });
  }

  async function restoreSessionSettings() {
    const { conflict, connection } = sessionStore.getState();
    if (!conflict || conflict.isRestoring || connection !== 'ready') return;
    sessionStore.setState({ conflict: { ...conflict, isRestoring: true } });

    const { isComplete } = await runExclusive(() =>
      writeSettings(conflict.sessionSettings, { shouldVerify: true }),
    );
    if (isComplete) {
      sessionStore.setState({ conflict: null, dirty: conflict.wasDirty });
      showToast('success', 'Your settings are back on the amplifier.');
    } else {
      sessionStore.setState((session) => ({ conflict: session.conflict && conflict }));
      showToast('error', 'Not all of your settings could be restored.');
    }
  }

  return { keepAmplifierSettings, restoreSessionSettings };
}
