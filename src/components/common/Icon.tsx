import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
