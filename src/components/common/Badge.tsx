import { View } from 'react-native';

import { joinClasses } from '@/theme/joinClasses';

import { AppText } from './AppText';
import { type Tone, TONES } from './tones';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  const { surfaceClass, color } = TONES[tone];
  return (
    <View className={joinClasses('rounded-md px-2 py-[3px]', surfaceClass)}>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}
