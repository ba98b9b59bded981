import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

export function Spinner({ color = 'accent' }: { color?: ColorToken }) {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}
