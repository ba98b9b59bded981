import Power from 'lucide-react-native/icons/power';
import Radar from 'lucide-react-native/icons/radar';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';

import { Card } from '@/components/common/Card';
import { Column, Columns } from '@/components/common/Columns';
import { Divider } from '@/components/common/Divider';
import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { ControlScreen } from '@/components/settings/ControlScreen';
import { IfSupported } from '@/components/settings/IfSupported';
import { SettingChoice } from '@/components/settings/SettingChoice';
import { SettingKnob } from '@/components/settings/SettingKnob';
import { SettingRow } from '@/components/settings/SettingRow';
import { SettingsText } from '@/components/settings/SettingsText';
import { formatCount } from '@/domain/formatCount';
import type { AmpSettings } from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';
import { useInputs, useSetting } from '@/hooks/settingHooks';

import { PriorityList } from './PriorityList';
import { ToggleCard } from './ToggleCard';

function describeAutoOff(settings: AmpSettings): string {
  const minutes = settings['power.autoOffMinutes'];
  return `Turn off after ${minutes ? formatCount(minutes, 'minute') : 'a period'} of silence.`;
}

function ClipProtectionCard() {
  return (
    <ToggleCard
      settingKey="power.clipProtection"
      icon={ShieldCheck}
      description="Lower the level before the sound distorts."
    />
  );
}

export function PowerScreen() {
  // A short priority list leaves room for another card in its column.
  const hasShortList = useInputs().length <= 2;
  const hasAutoDetect = useSetting('power.autoDetect');
  const hasAutoOn = useSetting('power.autoOn');
  const hasAutoOff = useSetting('power.autoOff');
  return (
    <ControlScreen
      settingKeys={[
        'power.autoDetect',
        'power.autoOn',
        'power.autoOff',
        'power.clipProtection',
        'power.irMode',
      ]}
      icon={Power}
      featureName="power settings"
    >
      <Columns>
        <Column>
          <ToggleCard
            settingKey="power.autoDetect"
            icon={Radar}
            description="Switch to an input when it starts playing."
            className="grow"
          >
            <IfSupported settingKeys={['power.sourcePriority']}>
              <Divider />
              <PriorityList isDisabled={!hasAutoDetect} />
            </IfSupported>
          </ToggleCard>
          <IfSupported settingKeys={['power.irMode']}>
            <Card className="gap-4 px-5 py-[18px]">
              <SettingRow
                icon={Radio}
                title={getSettingLabel('power.irMode')}
                description="What the infrared remote does to the amplifier."
              />
              <SettingChoice settingKey="power.irMode" />
            </Card>
          </IfSupported>
          {hasShortList && <ClipProtectionCard />}
        </Column>
        <Column>
          <ToggleCard
            settingKey="power.autoOn"
            icon={Zap}
            description="Wake up when there is a signal."
          >
            <IfSupported settingKeys={['power.autoOnThreshold']}>
              <Divider />
              <ChoiceRow settingKey="power.autoOnThreshold" isDisabled={!hasAutoOn} />
            </IfSupported>
          </ToggleCard>
          <ToggleCard
            settingKey="power.autoOff"
            icon={Timer}
            description={<SettingsText formatText={describeAutoOff} />}
            className="grow"
          >
            <IfSupported settingKeys={['power.autoOffMinutes']}>
              <Divider />
              <SettingKnob settingKey="power.autoOffMinutes" isDisabled={!hasAutoOff} />
            </IfSupported>
          </ToggleCard>
          {!hasShortList && <ClipProtectionCard />}
        </Column>
      </Columns>
    </ControlScreen>
  );
}
