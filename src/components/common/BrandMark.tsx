import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

export function BrandMark({ size }: { size: number }) {
  const { brand, 'brand-foreground': foreground } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={25} fill={brand} />
        <Path
          d="M26.7 75.8A33 33 0 1 1 73.3 75.8"
          fill="none"
          stroke={foreground}
          strokeWidth={6.5}
          strokeLinecap="round"
        />
        <Circle cx={50} cy={52.5} r={20.5} fill={foreground} />
        <Path d="M53.5 49L60 42.5" stroke={brand} strokeWidth={5.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
