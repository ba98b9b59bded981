import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Slider } from '@/components/controls/Slider';
import { GAIN_AXIS_WIDTH } from '@/components/graphs/GraphGrid';
import { useNumberControl } from '@/components/settings/useNumberControl';
import { getBandKey } from '@/domain/settings/ampSettings';
import { BAND_LABELS } from '@/domain/settings/definitions';

function BandSlider({ bandIndex }: { bandIndex: number }) {
  const control = useNumberControl(getBandKey(bandIndex));
  return control && <Slider {...control} />;
}

export function BandSliders({ hasAxisColumn }: { hasAxisColumn: boolean }) {
  return (
    <View className="grow-[1.4] flex-row">
      {hasAxisColumn && (
        <View
          aria-hidden
          className="items-end justify-between pr-3 pt-3"
          style={{ width: GAIN_AXIS_WIDTH }}
        >
          <AppText variant="caption" color="muted">
            dB
          </AppText>
          <AppText variant="caption" color="muted">
            Hz
          </AppText>
        </View>
      )}
      {BAND_LABELS.map((label, bandIndex) => (
        <View key={label} className="flex-1 justify-end gap-2">
          <BandSlider bandIndex={bandIndex} />
          <AppText aria-hidden variant="number" color="muted" className="text-center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
