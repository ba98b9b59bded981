import Speaker from 'lucide-react-native/icons/speaker';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SettingChoice } from '@/components/settings/SettingChoice';
import { SettingRow } from '@/components/settings/SettingRow';
import { SettingsText } from '@/components/settings/SettingsText';
import { SettingToggle } from '@/components/settings/SettingToggle';
import type { AmpSettings } from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';
import { useLayout } from '@/theme/useLayout';

function describeOutput(settings: AmpSettings): string {
  const { 'sub.subsonicHz': subsonicHz, 'sub.crossoverHz': crossoverHz } = settings;
  if (settings['sub.enabled'] === false) return 'Off. Only the main speakers play.';
  if (settings['sub.mode'] === 'lfe') return 'The crossover is bypassed. Set it on the subwoofer.';
  if (!subsonicHz || !crossoverHz) return 'Plays the bass.';
  const mainsRange = settings['sub.mainsHighPass'] ? 'the rest' : 'the full range';
  return `Plays ${subsonicHz} to ${crossoverHz} Hz. The main speakers play ${mainsRange}.`;
}

export function OutputCard({ isOff }: { isOff: boolean }) {
  const { isNarrow } = useLayout();
  return (
    <Card className="px-5 py-3.5">
      <SettingRow
        icon={Speaker}
        tone={isOff ? 'neutral' : 'accent'}
        title={getSettingLabel('sub.enabled')}
        description={<SettingsText formatText={describeOutput} />}
      >
        <View className={isNarrow ? 'w-[116px]' : 'mr-3 w-[190px]'}>
          <SettingChoice settingKey="sub.mode" isDisabled={isOff} />
        </View>
        <SettingToggle settingKey="sub.enabled" />
      </SettingRow>
    </Card>
  );
}
