import { View } from 'react-native';

import type { NumberKey } from '@/domain/settings/ampSettings';
import { useSupportedKeys } from '@/hooks/settingHooks';

import { SettingKnob } from './SettingKnob';

interface KnobRowProps {
  settingKeys: NumberKey[];
  disabledKeys?: NumberKey[];
}

/** Divides a row equally among the knobs that the amplifier supports. */
export function KnobRow({ settingKeys, disabledKeys = [] }: KnobRowProps) {
  const supportedKeys = useSupportedKeys(settingKeys);
  return (
    <View className="grow flex-row">
      {supportedKeys.map((key) => (
        <View key={key} className="flex-1">
          <SettingKnob settingKey={key} isDisabled={disabledKeys.includes(key)} />
        </View>
      ))}
    </View>
  );
}
