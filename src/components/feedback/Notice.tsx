import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinClasses } from '@/theme/joinClasses';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { type Tone, TONES } from '../common/tones';

interface NoticeProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message?: ReactNode;
  actions?: { label: string; onPress: () => unknown }[];
  children?: ReactNode;
}

/** A tinted inline message. */
export function Notice({
  icon = TriangleAlert,
  tone = 'warning',
  title,
  message,
  actions = [],
  children,
}: NoticeProps) {
  const { surfaceClass, color } = TONES[tone];
  useAnnouncement(title);
  return (
    <View className={joinClasses('rounded-xl px-4 py-1', surfaceClass)}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-5">
        <View className="shrink grow basis-[260px] flex-row items-center gap-3 py-2.5">
          <Icon icon={icon} color={color} />
          <AppText role="alert" color={color} className="flex-1">
            <AppText variant="strong" color={color}>
              {title}
            </AppText>
            {message ? <> {message}</> : null}
          </AppText>
        </View>
        {actions.map(({ label, onPress }) => (
          <ScalePressable
            key={label}
            onPress={() => onPress()}
            surfaceClassName="min-h-11 min-w-11 justify-center"
          >
            <AppText variant="strong" color={color}>
              {label}
            </AppText>
          </ScalePressable>
        ))}
      </View>
      {children ? <View className="pb-2.5 pl-8">{children}</View> : null}
    </View>
  );
}
