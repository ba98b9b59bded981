import { shallow } from 'zustand/vanilla/shallow';

import { diffSettings, hasDifferences, mergeSettings } from '@/domain/settings/operations';
import { rereadSettings } from '@/link/amplifierCommands';

import type { ActionContext } from '../stores';

/** Re-reads every setting and adopts any difference as an edit. Returns whether the read succeeded. */
export async function refreshSettings({
  link,
  sessionStore,
  settingsStore,
}: ActionContext): Promise<boolean> {
  const { amplifier } = sessionStore.getState();
  const { confirmedSettings } = settingsStore.getState();
  if (!amplifier) return false;

  const settings = await rereadSettings(link, { amplifier, settings: confirmedSettings }).catch(
    () => null,
  );
  if (!settings) return false;

  // A write that was confirmed during the read may be newer than the value read.
  const currentSettings = settingsStore.getState().confirmedSettings;
  const nextSettings = mergeSettings(settings, diffSettings(confirmedSettings, currentSettings));
  if (!shallow(nextSettings, currentSettings)) {
    settingsStore.setState({ confirmedSettings: nextSettings });
  }
  if (hasDifferences(currentSettings, nextSettings)) sessionStore.setState({ dirty: true });
  return true;
}
