import Speaker from 'lucide-react-native/icons/speaker';

import { Column, Columns } from '@/components/common/Columns';
import { Notice } from '@/components/feedback/Notice';
import { ControlScreen } from '@/components/settings/ControlScreen';
import { IfSupported } from '@/components/settings/IfSupported';
import { KnobCard } from '@/components/settings/KnobCard';
import { KnobRow } from '@/components/settings/KnobRow';
import type { NumberKey } from '@/domain/settings/ampSettings';
import { useSetting } from '@/hooks/settingHooks';

import { CrossoverGraph } from './CrossoverGraph';
import { OPTION_KEYS, OptionsCard } from './OptionsCard';
import { OutputCard } from './OutputCard';

const FILTER_KEYS: NumberKey[] = ['sub.subsonicHz', 'sub.crossoverHz'];

function getDisabledFilterKeys(isOff: boolean, isLfe: boolean): NumberKey[] {
  if (isOff) return FILTER_KEYS;
  return isLfe ? ['sub.crossoverHz'] : [];
}

export function SubwooferScreen() {
  const isOff = useSetting('sub.enabled') === false;
  const isLfe = useSetting('sub.mode') === 'lfe';
  const hasHighPass = useSetting('sub.mainsHighPass');
  return (
    <ControlScreen
      settingKeys={['sub.enabled', 'sub.mode', ...FILTER_KEYS, ...OPTION_KEYS]}
      icon={Speaker}
      featureName="subwoofer output"
    >
      <OutputCard isOff={isOff} />
      {isOff && hasHighPass && (
        <Notice
          title="Bass is being cut."
          message="The main speaker high-pass is still on. Turn the subwoofer on to change it."
        />
      )}
      <CrossoverGraph />
      <Columns>
        <IfSupported settingKeys={FILTER_KEYS}>
          <Column>
            <KnobCard title="Filters">
              <KnobRow
                settingKeys={FILTER_KEYS}
                disabledKeys={getDisabledFilterKeys(isOff, isLfe)}
              />
            </KnobCard>
          </Column>
        </IfSupported>
        <IfSupported settingKeys={OPTION_KEYS}>
          <Column>
            <OptionsCard isDisabled={isOff} />
          </Column>
        </IfSupported>
      </Columns>
    </ControlScreen>
  );
}
