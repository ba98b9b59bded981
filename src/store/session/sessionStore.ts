import { createStore } from 'zustand/vanilla';

import type { AmpInput, Amplifier } from '@/domain/amplifier';
import type { ModuleDevice } from '@/domain/moduleDevice';
import {
  type Comparison,
  COMPARISON_SHARED_KEYS,
  type ComparisonSide,
} from '@/domain/presets/comparison';
import type { Tuning } from '@/domain/presets/preset';
import type { AmpSettings, SettingKey } from '@/domain/settings/ampSettings';
import type { ConnectFailure } from '@/session/connection/openConnection';
import type { ReconnectState } from '@/session/connection/reconnector';

export type ConnectionState =
  'idle' | 'scanning' | 'connecting' | 'syncing' | 'ready' | 'lost' | 'updating';

/** The amplifier's settings after a reconnect differ from the session's. */
export interface SettingsConflict {
  sessionSettings: AmpSettings;
  wasDirty: boolean;
  /** True once the user has chosen to write `sessionSettings` to the amplifier. */
  isRestoring: boolean;
}

/** The module reconnected with another amplifier, and the user has not acknowledged that yet. */
export interface AmplifierChange {
  previousTuning: Tuning | null;
  hasUnsavedTuning: boolean;
}

export interface SessionState {
  connection: ConnectionState;
  activePresetId: string | null;
  dirty: boolean;
  module: ModuleDevice | null;
  /** Set while `connection` is `ready`, `lost` or `updating`. */
  amplifier: Amplifier | null;
  connectFailure: ConnectFailure | null;
  /** Set while `connection` is `lost`. */
  reconnect: ReconnectState | null;
  conflict: SettingsConflict | null;
  amplifierChange: AmplifierChange | null;
  comparison: Comparison | null;
  /** The comparison side to which the amplifier is being switched. */
  requestedSide: ComparisonSide | null;
  /** True while a write plan or another exclusive task is queued or running. */
  isBusy: boolean;
}

export function createSessionStore() {
  return createStore<SessionState>(() => ({
    connection: 'idle',
    activePresetId: null,
    dirty: false,
    module: null,
    amplifier: null,
    connectFailure: null,
    reconnect: null,
    conflict: null,
    amplifierChange: null,
    comparison: null,
    requestedSide: null,
    isBusy: false,
  }));
}

const NO_INPUTS: AmpInput[] = [];

export function selectInputs(session: SessionState): AmpInput[] {
  return session.amplifier?.inputs ?? NO_INPUTS;
}

export function selectHasAmplifier(session: SessionState): boolean {
  return session.amplifier !== null;
}

export function selectIsUpdating(session: SessionState): boolean {
  return session.connection === 'updating';
}

/** Without an active preset, side A of a comparison exists only in the session, edited or not. */
export function selectHasUnsavedTuning({
  dirty,
  comparison,
  activePresetId,
}: SessionState): boolean {
  return dirty || (comparison !== null && activePresetId === null);
}

export function selectIsWritable(session: SessionState): boolean {
  return session.connection === 'ready' && !session.conflict && !session.amplifierChange;
}

/** Whether undo, Apply, a comparison, a reset or a firmware update can start. */
export function selectCanStartOperation(session: SessionState): boolean {
  return selectIsWritable(session) && session.comparison === null;
}

/** The last confirmed settings can be saved while the link is lost. */
export function selectCanSave({ connection, comparison }: SessionState): boolean {
  return (connection === 'ready' || connection === 'lost') && comparison === null;
}

/** A comparison cannot be ended while the link is lost, so it then no longer blocks leaving. */
export function selectCanChangeModule({ connection, comparison }: SessionState): boolean {
  return connection === 'lost' || (connection !== 'updating' && comparison === null);
}

export function selectIsSettingLocked(session: SessionState, key: SettingKey): boolean {
  if (!selectIsWritable(session) || session.isBusy) return true;
  return session.comparison !== null && !COMPARISON_SHARED_KEYS.includes(key);
}
