import {
  getBandKey,
  isBandKey,
  type NumberKey,
  type SettingEntry,
  type SettingKey,
  type SettingValue,
} from '@/domain/settings/ampSettings';
import { isNumberKey } from '@/domain/settings/definitions';
import { BAND_KEYS, getEffectiveCurve, isUserCurveActive } from '@/domain/settings/equalizer';
import { mergeSettings } from '@/domain/settings/operations';
import { resolveRequestedValue } from '@/domain/settings/typedValue';
import { isValidSettingValue } from '@/domain/settings/validation';
import { createLiveWriter, type WriteResult } from '@/session/settings/liveWriter';

import { createEditTracker } from './editTracker';
import { selectDisplayedNumber, selectDisplayedSettings } from './settingsStore';
import type { PreferenceActions } from '../preferences/preferenceActions';
import { selectInputs, selectIsSettingLocked } from '../session/sessionStore';
import type { ActionContext } from '../stores';

/** A switch of the equalizer from a read-only mode to the User curve. */
interface ModeSwitch {
  bands: SettingEntry[];
  result: Promise<WriteResult>;
}

/** One gesture, tap or typed value, which becomes one undo step. */
interface Edit extends SettingEntry {
  modeSwitch?: ModeSwitch;
}

export type EditActions = ReturnType<typeof createEditActions>;

export function createEditActions(context: ActionContext, preferences: PreferenceActions) {
  const { link, sessionStore, settingsStore, showToast } = context;
  const tracker = createEditTracker(context);
  const writer = createLiveWriter(link, tracker);
  const openEdits = new Map<SettingKey, Edit>();
  const unsettledEdits = new Set<Promise<unknown>>();

  /** Includes the values that the throttle has not sent yet. */
  function getRequestedSettings() {
    return mergeSettings(selectDisplayedSettings(settingsStore.getState()), [
      ...openEdits.values(),
    ]);
  }

  /** Returns the value to send, or undefined. A rule violation is also shown as a toast. */
  function validateRequest(key: SettingKey, value: SettingValue): SettingValue | undefined {
    const session = sessionStore.getState();
    const settings = getRequestedSettings();
    if (selectIsSettingLocked(session, key) || !(key in settings)) return undefined;

    let resolvedValue = value;
    if (isNumberKey(key)) {
      const result = resolveRequestedValue(key, Number(value), settings);
      if (!result.isValid) {
        showToast('info', result.message);
        return undefined;
      }
      resolvedValue = result.value;
    }
    return isValidSettingValue(key, resolvedValue, selectInputs(session))
      ? resolvedValue
      : undefined;
  }

  /** Copies the audible curve before it switches modes, so the old User curve is never heard. */
  function switchToUserCurve(movedBand: SettingEntry): ModeSwitch | undefined {
    const settings = getRequestedSettings();
    const { amplifier } = sessionStore.getState();
    if (!amplifier || isUserCurveActive(settings)) return undefined;

    const bands = getEffectiveCurve(settings, amplifier.factoryEq)
      .map((value, bandIndex) => ({ key: getBandKey(bandIndex), value }))
      .map((band) => (band.key === movedBand.key ? movedBand : band))
      .filter(({ key }) => key in settings);
    const bandWrites = bands.map((band) => writer.writeFinal(band));
    return { bands, result: writer.writeFinal({ key: 'eqMode', value: 'user' }, bandWrites) };
  }

  function updateEdit(key: SettingKey, requestedValue: SettingValue): Edit | undefined {
    const value = validateRequest(key, requestedValue);
    if (value === undefined) return undefined;
    const modeSwitch = isBandKey(key) ? switchToUserCurve({ key, value }) : undefined;
    const edit = { key, value, modeSwitch: modeSwitch ?? openEdits.get(key)?.modeSwitch };
    openEdits.set(key, edit);
    preferences.playHapticTick();
    return edit;
  }

  async function finishEdit({ key, value, modeSwitch }: Edit) {
    openEdits.delete(key);
    const writes = Promise.all([writer.writeFinal({ key, value }), modeSwitch?.result]);
    unsettledEdits.add(writes);
    const [, modeResult] = await writes;
    unsettledEdits.delete(writes);
    // Bands whose replies were lost have still replaced the old User curve.
    const assumedValues = modeResult === 'confirmed' ? [] : modeSwitch?.bands;
    tracker.recordUndoStep(modeSwitch ? [...BAND_KEYS, 'eqMode'] : [key], assumedValues);
  }

  function isDisplayedValue(key: SettingKey, value: SettingValue): boolean {
    const state = settingsStore.getState();
    if (!isNumberKey(key)) return selectDisplayedSettings(state)[key] === value;
    return (
      selectDisplayedNumber(state, key, sessionStore.getState().amplifier?.factoryEq) === value
    );
  }

  /** Sends an intermediate value of a gesture, throttled. `endDrag` must follow. */
  function dragSetting(key: NumberKey, value: number) {
    const edit = updateEdit(key, value);
    if (edit) writer.writeThrottled({ key, value: edit.value });
  }

  /** Sends the last value of the gesture on `key` at once. */
  function endDrag(key: SettingKey) {
    const edit = openEdits.get(key);
    if (edit) void finishEdit(edit);
  }

  function changeSetting(key: SettingKey, value: SettingValue) {
    if (!isDisplayedValue(key, value) && updateEdit(key, value)) endDrag(key);
  }

  /** Ends every gesture, and resolves once all live writes have settled. */
  async function finishEdits() {
    [...openEdits.keys()].forEach(endDrag);
    await Promise.all(unsettledEdits);
  }

  return { dragSetting, endDrag, changeSetting, finishEdits };
}
