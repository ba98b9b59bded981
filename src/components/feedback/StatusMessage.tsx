import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Spinner } from '../common/Spinner';
import type { Tone } from '../common/tones';

export interface StatusContent {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

interface StatusMessageProps extends StatusContent {
  isWaiting?: boolean;
  /** The actions. */
  children?: ReactNode;
}

/** An empty, waiting or error state. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  isWaiting = false,
  children,
}: StatusMessageProps) {
  useAnnouncement(title);
  return (
    <View className="items-center gap-6">
      <IconTile icon={icon} tone={tone} isLarge />
      <View className="max-w-[420px] gap-1.5">
        <View className="flex-row items-center justify-center gap-3">
          {isWaiting && <Spinner />}
          <AppText role="heading" variant="title" className="shrink text-center">
            {title}
          </AppText>
        </View>
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
      </View>
      {Children.toArray(children).length > 0 && (
        <View className="flex-row flex-wrap justify-center gap-3 self-stretch">{children}</View>
      )}
    </View>
  );
}
