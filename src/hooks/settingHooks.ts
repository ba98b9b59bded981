import { useShallow } from 'zustand/react/shallow';

import type { AmpInput, EqCurve } from '@/domain/amplifier';
import type { AmpSettings, EqMode, NumberKey, SettingKey } from '@/domain/settings/ampSettings';
import { FLAT_CURVE, getEffectiveCurve } from '@/domain/settings/equalizer';
import { selectInputs, selectIsSettingLocked } from '@/store/session/sessionStore';
import { selectDisplayedNumber, selectDisplayedSettings } from '@/store/settings/settingsStore';

import { useSession, useSettings } from './storeHooks';

/** Returns the pending value of `key` if it has one, else the confirmed value. */
export function useSetting<Key extends SettingKey>(key: Key): AmpSettings[Key] {
  return useSettings((state) => selectDisplayedSettings(state)[key]);
}

export function useDisplayedNumber(key: NumberKey): number | undefined {
  const factoryEq = useSession((session) => session.amplifier?.factoryEq);
  return useSettings((state) => selectDisplayedNumber(state, key, factoryEq));
}

/** Returns the curve of `eqMode`, or the audible curve when `eqMode` is omitted. */
export function useEqCurve(eqMode?: EqMode): EqCurve {
  const factoryEq = useSession((session) => session.amplifier?.factoryEq);
  return useSettings(
    useShallow((state) => {
      if (!factoryEq) return FLAT_CURVE;
      const settings = selectDisplayedSettings(state);
      return getEffectiveCurve(eqMode ? { ...settings, eqMode } : settings, factoryEq);
    }),
  );
}

export function useConfirmedSettings(): AmpSettings {
  return useSettings((state) => state.confirmedSettings);
}

/** Returns those of `keys` that the amplifier reports. */
export function useSupportedKeys<Key extends SettingKey>(keys: Key[]): Key[] {
  return useSettings(
    useShallow(({ confirmedSettings }) => keys.filter((key) => key in confirmedSettings)),
  );
}

export function useIsSettingLocked(key: SettingKey): boolean {
  return useSession((session) => selectIsSettingLocked(session, key));
}

export function useInputs(): AmpInput[] {
  return useSession(selectInputs);
}
