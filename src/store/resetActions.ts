import { hasDifferences } from '@/domain/settings/operations';
import { sendFactoryReset } from '@/link/amplifierCommands';

import { clearHistory } from './history/historyStore';
import type { PreferenceActions } from './preferences/preferenceActions';
import type { PresetActions } from './presets/presetActions';
import type { ConnectionActions } from './session/connectionActions';
import { selectCanStartOperation } from './session/sessionStore';
import type { PlanRunner } from './settings/planRunner';
import { refreshSettings } from './settings/refreshSettings';
import type { ActionContext } from './stores';

interface Dependencies {
  connection: ConnectionActions;
  planRunner: PlanRunner;
  preferences: PreferenceActions;
  presets: PresetActions;
}

export function createResetActions(
  context: ActionContext,
  { connection, planRunner, preferences, presets }: Dependencies,
) {
  const { link, historyStore, sessionStore, settingsStore, showToast } = context;

  async function runFactoryReset() {
    if (!selectCanStartOperation(sessionStore.getState())) {
      showToast('error', 'The amplifier wasn’t reset, because it isn’t connected.');
      return;
    }
    const initialSettings = settingsStore.getState().confirmedSettings;
    const isConfirmed = await sendFactoryReset(link).then(
      () => true,
      () => false,
    );
    const isStateKnown = await refreshSettings(context);
    const hasChanged = hasDifferences(initialSettings, settingsStore.getState().confirmedSettings);

    // The amplifier can have executed the command although no reply arrived.
    if (isConfirmed || hasChanged || !isStateKnown) {
      clearHistory(historyStore);
      sessionStore.setState({ activePresetId: null, dirty: !isConfirmed });
    }
    // Every displayed value may be wrong, so the controls must not stay live.
    if (!isStateKnown) connection.handleLinkLoss();

    if (isConfirmed) showToast('success', 'The amplifier is back at its factory settings.');
    else showToast('error', 'The amplifier didn’t confirm the reset. Check its settings.');
  }

  function resetAmplifier(): Promise<void> {
    return planRunner.runExclusive(runFactoryReset);
  }

  async function resetApp({ shouldDeletePresets }: { shouldDeletePresets: boolean }) {
    try {
      await preferences.resetPreferences();
      if (shouldDeletePresets) await presets.deleteAllPresets();
      showToast('success', 'The app is back at its defaults.');
    } catch {
      showToast('error', 'The app couldn’t be reset completely. Try again.');
    }
  }

  return { resetAmplifier, resetApp };
}
