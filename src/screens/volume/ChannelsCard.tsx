import { View } from 'react-native';

import { KnobCard } from '@/components/settings/KnobCard';
import { KnobRow } from '@/components/settings/KnobRow';
import { SettingChoice } from '@/components/settings/SettingChoice';
import { getSettingLabel } from '@/domain/settings/definitions';
import { useSetting } from '@/hooks/settingHooks';

import { SourceLevels } from './SourceLevels';

export function ChannelsCard() {
  const channelMode = useSetting('channelMode') ?? 'level';
  const modeChoice = (
    <View className="max-w-[310px] flex-1">
      <SettingChoice settingKey="channelMode" />
    </View>
  );
  return (
    <KnobCard title={getSettingLabel('channelMode')} accessory={modeChoice}>
      {channelMode === 'level' && <KnobRow settingKeys={['leftLevel', 'rightLevel']} />}
      {channelMode === 'balance' && <KnobRow settingKeys={['balance']} />}
      {channelMode === 'bySource' && <SourceLevels />}
    </KnobCard>
  );
}
