import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/Spinner';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { useSaveFlows } from '@/components/presets/useSaveFlows';
import { type Comparison, findMatchingSide } from '@/domain/presets/comparison';
import { useActions } from '@/hooks/appContext';
import { useActivePreset } from '@/hooks/presetHooks';
import { useSession, useSettings } from '@/hooks/storeHooks';
import { selectIsWritable } from '@/store/session/sessionStore';
import { useLayout } from '@/theme/useLayout';

export function ComparisonBar({ comparison }: { comparison: Comparison }) {
  const { selectSide, endComparison } = useActions().comparison;
  const { offerToSave } = useSaveFlows();
  const { isStacked } = useLayout();
  const activePreset = useActivePreset();
  const isDirty = useSession((session) => session.dirty);
  const isBusy = useSession((session) => session.isBusy);
  const isDisabled = !useSession(selectIsWritable);
  const matchingSide = useSettings((state) =>
    findMatchingSide(comparison, state.confirmedSettings),
  );
  const side = useSession((session) => session.requestedSide) ?? matchingSide;

  async function keepSideB() {
    if (await offerToSave(comparison.preset)) await endComparison('b');
  }

  const sideChoice = (
    <SegmentedControl
      label="Comparing"
      segments={[
        {
          value: 'a',
          prefix: 'A',
          label: activePreset && !isDirty ? activePreset.name : 'Your settings',
        },
        { value: 'b', prefix: 'B', label: comparison.preset.name },
      ]}
      value={side}
      isDisabled={isDisabled}
      onChange={(nextSide) => void selectSide(nextSide)}
    />
  );

  return (
    <Animated.View entering={FadeInDown.duration(200)}>
      <View className="mx-6 mb-4 gap-2.5 rounded-card border border-accent bg-card p-2.5">
        <View className="flex-row items-center gap-3 pl-1.5">
          {isBusy ? <Spinner /> : <Icon icon={ArrowRightLeft} color="accent" />}
          <AppText variant="strong">{side || isBusy ? 'Comparing' : 'Tap A or B'}</AppText>
          <View className="flex-1 px-3">{!isStacked && sideChoice}</View>
          <Button label="Back to A" isDisabled={isDisabled} onPress={() => endComparison('a')} />
          <Button label="Keep B" variant="primary" isDisabled={isDisabled} onPress={keepSideB} />
        </View>
        {isStacked && sideChoice}
      </View>
    </Animated.View>
  );
}
