import { View, type ViewProps } from 'react-native';

import { joinClasses } from '@/theme/joinClasses';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={joinClasses('rounded-card border border-border bg-card', className)}
      {...props}
    />
  );
}
