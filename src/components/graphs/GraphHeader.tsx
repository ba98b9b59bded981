import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText } from '../common/AppText';
import { SectionLabel } from '../common/SectionLabel';

export function GraphHeader({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-4">
      <SectionLabel>{title}</SectionLabel>
      <View className="shrink flex-row flex-wrap items-center justify-end gap-x-4">{children}</View>
    </View>
  );
}

interface LegendItemProps {
  label: string;
  color: ColorToken;
  isDashed?: boolean;
}

export function LegendItem({ label, color, isDashed = false }: LegendItemProps) {
  const { colors } = useTheme();
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View>
        <Svg width={15} height={3}>
          <Path
            d="M0 1.5H15"
            stroke={colors[color]}
            strokeWidth={2.5}
            strokeDasharray={isDashed ? '3 3' : undefined}
          />
        </Svg>
      </View>
      <AppText variant="caption" color="muted" numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
