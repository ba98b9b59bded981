import { shallow } from 'zustand/vanilla/shallow';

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

  // A write that was confirmed during the read may be newer than the result.
  const isStale = settingsStore.getState().confirmedSettings !== confirmedSettings;
  if (!isStale && !shallow(settings, confirmedSettings)) {
    settingsStore.setState({ confirmedSettings: settings });
    sessionStore.setState({ dirty: true });
  }
  return true;
}
