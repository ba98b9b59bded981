import type { NumberKey } from '@/domain/settings/ampSettings';

import { useNumberControl } from './useNumberControl';
import { Knob } from '../controls/knob/Knob';

interface SettingKnobProps {
  settingKey: NumberKey;
  isLarge?: boolean;
  isDisabled?: boolean;
}

export function SettingKnob({ settingKey, isLarge, isDisabled }: SettingKnobProps) {
  const control = useNumberControl(settingKey, isDisabled);
  return control && <Knob {...control} isLarge={isLarge} />;
}
