import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import type { Tone } from '../common/tones';

export interface StatusContent {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** An empty, waiting or error state. `children` are its actions. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  children,
}: StatusContent & { children?: ReactNode }) {
  useAnnouncement(title);
  return (
    <View className="items-center gap-6">
      <IconTile icon={icon} tone={tone} isLarge />
      <View className="max-w-[420px] gap-1.5">
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
      </View>
      {children ? (
        <View className="flex-row flex-wrap justify-center gap-3 self-stretch">{children}</View>
      ) : null}
    </View>
  );
}
