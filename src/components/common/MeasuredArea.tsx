import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface MeasuredAreaProps {
  minHeight: number;
  maxHeight?: number;
  children: (size: Size) => ReactNode;
}

/** Grows into the free space of a column, and renders `children` for the size that it gets. */
export function MeasuredArea({ minHeight, maxHeight, children }: MeasuredAreaProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      className="grow self-stretch"
      style={{ height: minHeight, maxHeight }}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {/* Absolute positioning keeps the content's size from feeding back into the measurement. */}
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ opacity: size ? 1 : 0 }}
      >
        {children(size ?? { width: minHeight, height: minHeight })}
      </View>
    </View>
  );
}
