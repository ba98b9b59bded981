import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { joinClasses } from '@/theme/joinClasses';

import { Card } from '../common/Card';
import { SectionLabel } from '../common/SectionLabel';

/** A card whose children are rows, with dividers between them, that share its height. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Card className="grow px-5 py-1">
      {title && (
        <View className="pt-4">
          <SectionLabel>{title}</SectionLabel>
        </View>
      )}
      {Children.map(children, (row, rowIndex) => (
        <View
          className={joinClasses(
            'grow justify-center py-3',
            rowIndex > 0 && 'border-t border-border',
          )}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}
