import { sendFactoryReset } from '@/link/amplifierCommands';

import { clearHistory } from './history/historyStore';
import type { PreferenceActions } from './preferences/preferenceActions';
import type { PresetActions } from './presets/presetActions';
import { selectCanStartOperation } from './session/sessionStore';
import type { PlanRunner } from './settings/planRunner';
import { refreshSettings } from './settings/refreshSettings';
import type { ActionContext } from './stores';

interface Dependencies {
  planRunner: PlanRunner;
  preferences: PreferenceActions;
  presets: PresetActions;
}

export function createResetActions(
  context: ActionContext,
  { planRunner, preferences, presets }: Dependencies,
) {
  const { link, historyStore, sessionStore, showToast } = context;

  async function runFactoryReset() {
    if (!selectCanStartOperation(sessionStore.getState())) {
      showToast('error', 'The amplifier wasn’t reset, because it isn’t connected.');
      return;
    }
    try {
      await sendFactoryReset(link);
    } catch {
      await refreshSettings(context);
      showToast(
        'error',
        'The amplifier didn’t confirm the reset. Check its settings or try again.',
      );
      return;
    }
    await refreshSettings(context);
    clearHistory(historyStore);
    sessionStore.setState({ activePresetId: null, dirty: false });
    showToast('success', 'The amplifier is back at its factory settings.');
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
