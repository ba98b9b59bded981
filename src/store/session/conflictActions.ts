import { hasDifferences } from '@/domain/settings/operations';

import type { PlanRunner } from '../settings/planRunner';
import type { ActionContext } from '../stores';

export function createConflictActions(
  { sessionStore, settingsStore, showToast }: ActionContext,
  { runExclusive, writeSettings }: PlanRunner,
) {
  /** While the link is lost, the differences are out of date and cannot be resolved. */
  function getResolvableConflict() {
    const { conflict, connection } = sessionStore.getState();
    return connection === 'ready' && !conflict?.isRestoring ? conflict : null;
  }

  function keepAmplifierSettings() {
    const conflict = getResolvableConflict();
    if (!conflict) return;
    const { confirmedSettings } = settingsStore.getState();
    const dirty = conflict.wasDirty || hasDifferences(confirmedSettings, conflict.sessionSettings);
    sessionStore.setState({ conflict: null, dirty });
  }

  async function restoreSessionSettings() {
    const conflict = getResolvableConflict();
    if (!conflict) return;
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
