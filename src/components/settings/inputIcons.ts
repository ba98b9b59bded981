import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cable from 'lucide-react-native/icons/cable';
import Tv from 'lucide-react-native/icons/tv';

import type { InputKind } from '@/domain/amplifier';

export const INPUT_ICONS: Record<InputKind, LucideIcon> = {
  analog: Cable,
  digital: Tv,
  bluetooth: Bluetooth,
};
