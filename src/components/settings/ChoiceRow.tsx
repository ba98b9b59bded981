import { View } from 'react-native';

import type { ChoiceKey } from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';

import { SettingChoice } from './SettingChoice';
import { SettingRow } from './SettingRow';

export function ChoiceRow(props: { settingKey: ChoiceKey; isDisabled: boolean }) {
  return (
    <SettingRow title={getSettingLabel(props.settingKey)}>
      <View className="w-60">
        <SettingChoice {...props} />
      </View>
    </SettingRow>
  );
}
