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
    <Card className={isNarrow ? 'gap-1 p-3' : 'flex-row items-center gap-6 p-3'}>
      <View className="py-1 pl-2">
        <SectionLabel>{getSettingLabel('input')}</SectionLabel>
      </View>
      <View className={isNarrow ? '' : 'flex-1'}>
        <SettingChoice settingKey="input" segments={segments} hasSmallText={isNarrow} />
      </View>
    </Card>
  );
}
