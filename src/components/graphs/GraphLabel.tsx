import { Text } from 'react-native-svg';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

const FONT_SIZE = 12;

interface GraphLabelProps {
  x: number;
  /** The vertical center of the text. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorToken;
  children: string;
}

export function GraphLabel({
  x,
  y,
  anchor = 'middle',
  color = 'muted',
  children,
}: GraphLabelProps) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + FONT_SIZE / 3}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily="FiraCode-Medium"
      fontSize={FONT_SIZE}
    >
      {children}
    </Text>
  );
}
