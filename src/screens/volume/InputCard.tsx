import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { INPUT_ICONS } from '@/components/settings/inputIcons';
import { SettingChoice } from '@/components/settings/SettingChoice';
import { getSettingLabel } from '@/domain/settings/definitions';
import { useInputs } from '@/hooks/settingHooks';
import { useLayout } from '@/theme/useLayout';

export function InputCard() {
  const { isNarrow } = useLayout();
  const segments = useInputs().map(({ id, label, kind }) => ({
    value: id,
    label,
    icon: isNarrow ? undefined : INPUT_ICONS[kind],
  }));
  return (
    <Card className="flex-row items-center gap-6 p-3">
      {!isNarrow && (
        <View className="pl-2">
          <SectionLabel>{getSettingLabel('input')}</SectionLabel>
        </View>
      )}
      <View className="flex-1">
        <SettingChoice settingKey="input" segments={segments} hasSmallText={isNarrow} />
      </View>
    </Card>
  );
}
