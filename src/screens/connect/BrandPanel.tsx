import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { MeasuredArea } from '@/components/common/MeasuredArea';
import { SafeArea } from '@/components/common/SafeArea';
import { joinClasses } from '@/theme/joinClasses';
import { useTheme } from '@/theme/ThemeProvider';
import { useLayout } from '@/theme/useLayout';

const RINGS = [
  { radius: 0.495, strokeOpacity: 0.14 },
  { radius: 0.375, strokeOpacity: 0.26 },
  { radius: 0.255, strokeOpacity: 0.44 },
];

function RingedMark({ size }: { size: number }) {
  const { brand } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        {RINGS.map(({ radius, strokeOpacity }) => (
          <Circle
            key={radius}
            cx={size / 2}
            cy={size / 2}
            r={radius * size}
            fill={brand}
            fillOpacity={0.035}
            stroke={brand}
            strokeOpacity={strokeOpacity}
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <BrandMark size={size * 0.26} />
      </View>
    </View>
  );
}

export function BrandPanel() {
  const { isStacked } = useLayout();
  return (
    <View
      className={joinClasses(
        'border-border bg-sidebar',
        isStacked ? 'h-[38%] border-b' : 'w-[42%] border-r',
      )}
    >
      <SafeArea edges={['top', 'left', isStacked ? 'right' : 'bottom']}>
        <View className="flex-1 items-center justify-center p-7">
          <MeasuredArea minHeight={120} maxHeight={400}>
            {({ width, height }) => <RingedMark size={Math.min(width, height)} />}
          </MeasuredArea>
          <AppText variant="display" className="pt-6">
            Faceplate
          </AppText>
          <AppText variant="lead" color="muted">
            Every control your amplifier has.
          </AppText>
        </View>
      </SafeArea>
    </View>
  );
}
