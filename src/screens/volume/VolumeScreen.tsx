import Volume2 from 'lucide-react-native/icons/volume-2';

import { AppText } from '@/components/common/AppText';
import { Column, Columns } from '@/components/common/Columns';
import { ControlScreen } from '@/components/settings/ControlScreen';
import { IfSupported } from '@/components/settings/IfSupported';
import { KnobCard } from '@/components/settings/KnobCard';
import { KnobRow } from '@/components/settings/KnobRow';
import { SettingKnob } from '@/components/settings/SettingKnob';
import type { NumberKey, SettingKey } from '@/domain/settings/ampSettings';
import { useLayout } from '@/theme/useLayout';

import { ChannelsCard } from './ChannelsCard';
import { InputCard } from './InputCard';

const CHANNEL_KEYS: SettingKey[] = ['channelMode', 'leftLevel', 'rightLevel'];
const OUTPUT_KEYS: NumberKey[] = ['subOutLevel', 'limiterPct'];

export function VolumeScreen() {
  const { isNarrow } = useLayout();
  return (
    <ControlScreen
      settingKeys={['input', 'masterVolume', ...CHANNEL_KEYS, ...OUTPUT_KEYS]}
      icon={Volume2}
      featureName="volume controls"
    >
      <IfSupported settingKeys={['input']}>
        <InputCard />
      </IfSupported>
      <Columns>
        <IfSupported settingKeys={['masterVolume']}>
          <Column weight={1.1}>
            <KnobCard title="Master">
              <SettingKnob settingKey="masterVolume" isLarge />
              {!isNarrow && (
                <AppText variant="caption" color="muted" className="py-1.5 text-center">
                  Drag to turn. Tap the number to type a value.
                </AppText>
              )}
            </KnobCard>
          </Column>
        </IfSupported>
        <IfSupported settingKeys={[...CHANNEL_KEYS, ...OUTPUT_KEYS]}>
          <Column>
            <IfSupported settingKeys={CHANNEL_KEYS}>
              <ChannelsCard />
            </IfSupported>
            <IfSupported settingKeys={OUTPUT_KEYS}>
              <KnobCard title="Output">
                <KnobRow settingKeys={OUTPUT_KEYS} />
              </KnobCard>
            </IfSupported>
          </Column>
        </IfSupported>
      </Columns>
    </ControlScreen>
  );
}
