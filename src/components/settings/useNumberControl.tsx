import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { NumberKey } from '@/domain/settings/ampSettings';
import { getNumberDefinition } from '@/domain/settings/definitions';
import { getAllowedRange } from '@/domain/settings/subsonicRule';
import { useActions, useStores } from '@/hooks/appContext';
import { useDisplayedNumber, useIsSettingLocked } from '@/hooks/settingHooks';
import { useDialogs } from '@/hooks/useDialogs';
import { selectDisplayedSettings, type SettingsState } from '@/store/settings/settingsStore';

import { TypedValueDialog } from './TypedValueDialog';
import type { NumberControlProps } from '../controls/numberControl';

/** Updates without a render, so that dragging one filter does not re-render the other's knob. */
function useAllowedRange(key: NumberKey) {
  const { settingsStore } = useStores();
  const allowedRange = useSharedValue(getAllowedRange(key, {}));
  useEffect(() => {
    function updateRange(state: SettingsState) {
      allowedRange.set(getAllowedRange(key, selectDisplayedSettings(state)));
    }
    updateRange(settingsStore.getState());
    return settingsStore.subscribe(updateRange);
  }, [allowedRange, key, settingsStore]);
  return allowedRange;
}

/** Binds a knob or slider to `key`. Returns null if the amplifier does not report that key. */
export function useNumberControl(key: NumberKey, isDisabled = false): NumberControlProps | null {
  const { edits } = useActions();
  const { showDialog } = useDialogs();
  const value = useDisplayedNumber(key);
  const isLocked = useIsSettingLocked(key);
  const allowedRange = useAllowedRange(key);
  if (value === undefined) return null;

  return {
    definition: getNumberDefinition(key),
    value,
    allowedRange,
    isDisabled: isDisabled || isLocked,
    onDrag: (nextValue) => edits.dragSetting(key, nextValue),
    onDragEnd: () => edits.endDrag(key),
    onChange: (nextValue) => edits.changeSetting(key, nextValue),
    onRequestTyping: () =>
      void showDialog((onClose) => <TypedValueDialog settingKey={key} onClose={onClose} />),
  };
}
