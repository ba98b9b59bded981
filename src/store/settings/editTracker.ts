import {
  type AmpSettings,
  isBandKey,
  type SettingEntry,
  type SettingKey,
} from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';
import { isUserCurveActive } from '@/domain/settings/equalizer';
import { formatSettingValue } from '@/domain/settings/formatting';
import {
  diffSettings,
  mergeSettings,
  omitSettings,
  pickSettings,
} from '@/domain/settings/operations';
import type { WriteListeners, WriteResult } from '@/session/settings/liveWriter';

import { confirmSetting } from './settingsStore';
import { recordStep } from '../history/historyStore';
import { selectInputs } from '../session/sessionStore';
import type { ActionContext } from '../stores';

interface EditTracker extends WriteListeners {
  /**
   * Records the changes of `keys` that are in no step yet as one undo step. `assumedValues` are
   * unconfirmed values that the amplifier may hold.
   */
  recordUndoStep: (keys: SettingKey[], assumedValues?: SettingEntry[]) => void;
}

/** Reflects the progress of live writes in the stores. */
export function createEditTracker(context: ActionContext): EditTracker {
  const { historyStore, sessionStore, settingsStore, showToast } = context;
  /** The value that each edited key had before its changes that are in no undo step yet. */
  let originalValues: AmpSettings = {};

  function rememberOriginalValue(key: SettingKey) {
    const { confirmedSettings } = settingsStore.getState();
    originalValues = { ...pickSettings(confirmedSettings, [key]), ...originalValues };
  }

  function reportRevert(key: SettingKey, result: WriteResult) {
    const { confirmedSettings } = settingsStore.getState();
    const value = confirmedSettings[key];
    // A failed switch to the User curve is reported once, for eqMode.
    if (value === undefined || (isBandKey(key) && !isUserCurveActive(confirmedSettings))) return;

    const inputs = selectInputs(sessionStore.getState());
    const cause = result === 'rejected' ? 'didn’t accept that' : 'didn’t answer';
    const outcome = `${getSettingLabel(key, inputs)} is back at ${formatSettingValue(key, value, inputs)}`;
    showToast('error', `The amplifier ${cause}. ${outcome}.`);
  }

  return {
    onSent(entry) {
      const { pendingValues } = settingsStore.getState();
      rememberOriginalValue(entry.key);
      settingsStore.setState({ pendingValues: mergeSettings(pendingValues, [entry]) });
    },

    onConfirmed(entry) {
      const { confirmedSettings } = settingsStore.getState();
      rememberOriginalValue(entry.key);
      confirmSetting(settingsStore, entry);
      if (confirmedSettings[entry.key] !== entry.value) sessionStore.setState({ dirty: true });
    },

    onSettled(key, result) {
      settingsStore.setState(({ pendingValues }) => ({
        pendingValues: omitSettings(pendingValues, [key]),
      }));
      if (result === 'unanswered' || result === 'rejected') reportRevert(key, result);
    },

    recordUndoStep(keys, assumedValues = []) {
      const settings = mergeSettings(settingsStore.getState().confirmedSettings, assumedValues);
      const changes = diffSettings(pickSettings(originalValues, keys), settings);
      originalValues = omitSettings(originalValues, keys);
      recordStep(historyStore, { changes });
    },
  };
}
