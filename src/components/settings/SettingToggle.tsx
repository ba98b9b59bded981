import type { ToggleKey } from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';
import { useActions } from '@/hooks/appContext';
import { useIsSettingLocked, useSetting } from '@/hooks/settingHooks';

import { Toggle } from '../controls/Toggle';

interface SettingToggleProps {
  settingKey: ToggleKey;
  isDisabled?: boolean;
}

export function SettingToggle({ settingKey, isDisabled = false }: SettingToggleProps) {
  const { edits } = useActions();
  const isOn = useSetting(settingKey);
  const isLocked = useIsSettingLocked(settingKey);
  if (isOn === undefined) return null;
  return (
    <Toggle
      label={getSettingLabel(settingKey)}
      isOn={isOn}
      isDisabled={isDisabled || isLocked}
      onChange={(value) => edits.changeSetting(settingKey, value)}
    />
  );
}
