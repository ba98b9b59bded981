import { View } from 'react-native';

import { getSignalLevel, MAX_SIGNAL_LEVEL } from '@/domain/moduleDevice';
import { joinClasses } from '@/theme/joinClasses';

const BAR_HEIGHT_STEP = 4;

export function SignalBars({ rssi }: { rssi: number | null }) {
  const level = getSignalLevel(rssi);
  return (
    <View aria-hidden className="flex-row items-end gap-0.5">
      {Array.from({ length: MAX_SIGNAL_LEVEL }, (_, barIndex) => (
        <View
          key={barIndex}
          className={joinClasses('w-1 rounded-[1px]', barIndex < level ? 'bg-accent' : 'bg-track')}
          style={{ height: (barIndex + 1) * BAR_HEIGHT_STEP }}
        />
      ))}
    </View>
  );
}
