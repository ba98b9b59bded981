import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { joinClasses } from '@/theme/joinClasses';

import { Icon } from './Icon';
import { type Tone, TONES } from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', isLarge = false }: IconTileProps) {
  const { surfaceClass, color } = TONES[tone];
  const sizeClass = isLarge ? 'h-[84px] w-[84px] rounded-[22px]' : 'h-9 w-9 rounded-control';
  return (
    <View className={joinClasses('items-center justify-center', sizeClass, surfaceClass)}>
      <Icon icon={icon} color={color} size={isLarge ? 42 : 20} />
    </View>
  );
}
