import type { ActionContext } from '../stores';
import { readPreferences, removePreferences, writePreference } from './preferenceStorage';
import { DEFAULT_PREFERENCES, type Preferences } from './preferenceStore';

export type PreferenceActions = ReturnType<typeof createPreferenceActions>;

export function createPreferenceActions({ services, preferenceStore, showToast }: ActionContext) {
  const { storage, device } = services;

  async function loadPreferences() {
    const preferences = await readPreferences(storage).catch(() => DEFAULT_PREFERENCES);
    preferenceStore.setState({ ...preferences, isLoaded: true });
  }

  function setPreference<Name extends keyof Preferences>(name: Name, value: Preferences[Name]) {
    preferenceStore.setState({ [name]: value });
    writePreference(storage, name, value).catch(() => {
      showToast('error', 'Faceplate couldn’t remember that choice. The tablet may be full.');
    });
  }

  /** Rejects, and changes nothing, if the storage fails. */
  async function resetPreferences() {
    await removePreferences(storage);
    preferenceStore.setState(DEFAULT_PREFERENCES);
  }

  function playHapticTick() {
    if (preferenceStore.getState().hasHaptics) device.playHapticTick();
  }

  return { loadPreferences, setPreference, resetPreferences, playHapticTick };
}
