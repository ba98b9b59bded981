import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { MeasuredArea, type Size } from '../common/MeasuredArea';

interface GraphCanvasProps {
  /** Describes the graph to a screen reader. */
  label: string;
  minHeight: number;
  maxHeight?: number;
  children: (size: Size) => ReactNode;
}

export function GraphCanvas({ label, children, ...heightLimits }: GraphCanvasProps) {
  return (
    <MeasuredArea {...heightLimits}>
      {(size) => (
        <View accessible role="img" aria-label={label}>
          <Svg {...size}>{children(size)}</Svg>
        </View>
      )}
    </MeasuredArea>
  );
}
