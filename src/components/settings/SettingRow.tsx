import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import type { Tone } from '../common/tones';

interface SettingRowProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  description?: ReactNode;
  /** The control at the end of the row. */
  children?: ReactNode;
}

export function SettingRow({ icon, tone, title, description, children }: SettingRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
