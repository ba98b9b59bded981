import { adaptPresetSettings } from '@/domain/presets/adaptation';
import { findMatchingSide } from '@/domain/presets/comparison';
import { hasDifferences } from '@/domain/settings/operations';
import type { AmplifierSnapshot } from '@/link/amplifierCommands';

import { selectHasUnsavedTuning, type SessionState } from './sessionStore';
import { getUserTuning } from './userTuning';
import { clearHistory } from '../history/historyStore';
import { selectPreset } from '../presets/presetStore';
import type { ActionContext, Stores } from '../stores';

/** What remains of a session after the user has left it for the Connect screen. */
export interface EndedSession
  extends AmplifierSnapshot, Pick<SessionState, 'activePresetId' | 'dirty'> {}

function enterReadyState(
  stores: Stores,
  { amplifier, settings }: AmplifierSnapshot,
  changes: Partial<SessionState>,
) {
  stores.settingsStore.setState({ confirmedSettings: settings, pendingValues: {} });
  stores.sessionStore.setState({ connection: 'ready', amplifier, reconnect: null, ...changes });
}

/** Continues `previous` if `snapshot` is of the same amplifier. */
export function startSession(
  stores: Stores,
  snapshot: AmplifierSnapshot,
  previous: EndedSession | null,
) {
  if (previous?.amplifier.ampSerial === snapshot.amplifier.ampSerial) {
    // The preset can have been deleted between the sessions.
    const activePreset = selectPreset(stores.presetStore.getState(), previous.activePresetId);
    const dirty = previous.dirty || hasDifferences(previous.settings, snapshot.settings);
    enterReadyState(stores, snapshot, { activePresetId: activePreset?.id ?? null, dirty });
    return;
  }
  clearHistory(stores.historyStore);
  enterReadyState(stores, snapshot, { activePresetId: null, dirty: false });
}

function abandonComparison({ sessionStore, settingsStore, showToast }: ActionContext) {
  const { comparison } = sessionStore.getState();
  if (!comparison) return;
  sessionStore.setState({ comparison: null });
  if (findMatchingSide(comparison, settingsStore.getState().confirmedSettings) !== 'a') {
    showToast(
      'error',
      `The comparison was cut short. That amplifier was left on “${comparison.preset.name}”.`,
    );
  }
}

function switchAmplifier(context: ActionContext, snapshot: AmplifierSnapshot) {
  const session = context.sessionStore.getState();
  const amplifierChange = session.amplifierChange ?? {
    previousTuning: getUserTuning(context),
    hasUnsavedTuning: selectHasUnsavedTuning(session),
  };
  context.sessionStore.setState({ amplifierChange, conflict: null });
  abandonComparison(context);
  startSession(context, snapshot, null);
}

/** Adopts the amplifier's state after a reconnect, and records how it differs. Writes nothing. */
export function resumeSession(context: ActionContext, snapshot: AmplifierSnapshot) {
  const { amplifier, conflict, dirty } = context.sessionStore.getState();
  if (amplifier?.ampSerial !== snapshot.amplifier.ampSerial) {
    return switchAmplifier(context, snapshot);
  }

  // New firmware can report other keys or inputs.
  const { target: sessionSettings } = adaptPresetSettings(
    conflict?.sessionSettings ?? context.settingsStore.getState().confirmedSettings,
    snapshot.settings,
    snapshot.amplifier.inputs,
  );
  enterReadyState(context, snapshot, {
    conflict: hasDifferences(snapshot.settings, sessionSettings)
      ? { sessionSettings, wasDirty: conflict?.wasDirty ?? dirty, isRestoring: false }
      : null,
  });
}

/** Returns null if no session was established. */
export function endSession(context: ActionContext): EndedSession | null {
  const { sessionStore, settingsStore } = context;
  const { amplifier, activePresetId, dirty, comparison, conflict } = sessionStore.getState();
  const settings = settingsStore.getState().confirmedSettings;
  abandonComparison(context);
  sessionStore.setState(sessionStore.getInitialState());
  settingsStore.setState(settingsStore.getInitialState());
  if (!amplifier) return null;
  return {
    amplifier,
    settings,
    activePresetId,
    dirty: dirty || comparison !== null || conflict !== null,
  };
}
