import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../common/Card';
import { SectionLabel } from '../common/SectionLabel';

interface KnobCardProps {
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function KnobCard({ title, accessory, children }: KnobCardProps) {
  return (
    <Card className="grow gap-2 p-3">
      <View className="flex-row items-center justify-between gap-3">
        <View className="py-1 pl-2">
          <SectionLabel>{title}</SectionLabel>
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}
