import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

/** Lays out its `Column` children side by side, or stacked in a narrow window. */
export function Columns({ children }: { children: ReactNode }) {
  const { isStacked } = useLayout();
  return <View className={joinClasses('grow gap-4', !isStacked && 'flex-row')}>{children}</View>;
}

interface ColumnProps {
  /** The column's share of the width, relative to the other columns. */
  weight?: number;
  children: ReactNode;
}

export function Column({ weight = 1, children }: ColumnProps) {
  const { isStacked } = useLayout();
  return (
    <View className="gap-4" style={isStacked ? { flexGrow: weight } : { flex: weight }}>
      {children}
    </View>
  );
}
