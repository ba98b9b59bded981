import { View } from 'react-native';

import type { SettingChange } from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';
import { formatSettingValue } from '@/domain/settings/formatting';
import { useInputs } from '@/hooks/settingHooks';

import { ValueRow } from './ValueRow';

export function ChangeList({ changes }: { changes: SettingChange[] }) {
  const inputs = useInputs();
  if (changes.length === 0) return null;
  return (
    <View>
      {changes.map(({ key, previousValue, value }) => (
        <ValueRow
          key={key}
          label={getSettingLabel(key, inputs)}
          previousText={formatSettingValue(key, previousValue, inputs)}
          text={formatSettingValue(key, value, inputs)}
        />
      ))}
    </View>
  );
}
