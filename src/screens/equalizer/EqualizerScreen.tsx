import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';

import { Card } from '@/components/common/Card';
import { ControlScreen } from '@/components/settings/ControlScreen';
import { IfSupported } from '@/components/settings/IfSupported';
import { BAND_KEYS } from '@/domain/settings/equalizer';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

import { BandSliders } from './BandSliders';
import { EqualizerGraph } from './EqualizerGraph';
import { ModeChips } from './ModeChips';

export function EqualizerScreen() {
  const { isNarrow } = useLayout();
  // Ten 44-point sliders leave a narrow window no room for a column of axis labels.
  const hasAxisColumn = !isNarrow;
  return (
    <ControlScreen
      settingKeys={['eqMode', ...BAND_KEYS]}
      icon={SlidersVertical}
      featureName="equalizer"
    >
      <IfSupported settingKeys={['eqMode']}>
        <ModeChips />
      </IfSupported>
      <Card className={joinClasses('grow py-5', isNarrow ? 'px-3' : 'px-5')}>
        <EqualizerGraph hasAxisColumn={hasAxisColumn} />
        <IfSupported settingKeys={BAND_KEYS}>
          <BandSliders hasAxisColumn={hasAxisColumn} />
        </IfSupported>
      </Card>
    </ControlScreen>
  );
}
