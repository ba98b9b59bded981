import { adaptPresetSettings } from '@/domain/presets/adaptation';
import { hasDifferences } from '@/domain/settings/operations';
import type { AmplifierSnapshot } from '@/link/amplifierCommands';

import type { SessionState } from './sessionStore';
import { getUserTuning } from './userTuning';
import { clearHistory } from '../history/historyStore';
import type { Stores } from '../stores';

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
    const dirty = previous.dirty || hasDifferences(previous.settings, snapshot.settings);
    enterReadyState(stores, snapshot, { activePresetId: previous.activePresetId, dirty });
    return;
  }
  clearHistory(stores.historyStore);
  enterReadyState(stores, snapshot, { activePresetId: null, dirty: false });
}

function switchAmplifier(stores: Stores, snapshot: AmplifierSnapshot) {
  const { dirty, amplifierChange } = stores.sessionStore.getState();
  stores.sessionStore.setState({
    amplifierChange: amplifierChange ?? { previousTuning: getUserTuning(stores), wasDirty: dirty },
    conflict: null,
    comparison: null,
  });
  startSession(stores, snapshot, null);
}

/** Adopts the amplifier's state after a reconnect, and records how it differs. Writes nothing. */
export function resumeSession(stores: Stores, snapshot: AmplifierSnapshot) {
  const { amplifier, conflict, dirty } = stores.sessionStore.getState();
  if (amplifier?.ampSerial !== snapshot.amplifier.ampSerial)
    return switchAmplifier(stores, snapshot);

  // New firmware can report other keys or inputs.
  const { target: sessionSettings } = adaptPresetSettings(
    conflict?.sessionSettings ?? stores.settingsStore.getState().confirmedSettings,
    snapshot.settings,
    snapshot.amplifier.inputs,
  );
  enterReadyState(stores, snapshot, {
    conflict: hasDifferences(snapshot.settings, sessionSettings)
      ? { sessionSettings, wasDirty: conflict?.wasDirty ?? dirty, isRestoring: false }
      : null,
  });
}

/** Returns null if no session was established. */
export function endSession({ sessionStore, settingsStore }: Stores): EndedSession | null {
  const { amplifier, activePresetId, dirty, comparison, conflict } = sessionStore.getState();
  const settings = settingsStore.getState().confirmedSettings;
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
