import type { LucideIcon } from 'lucide-react-native';
import Cpu from 'lucide-react-native/icons/cpu';
import Router from 'lucide-react-native/icons/router';

import type { FirmwareTarget } from '@/domain/firmware';

interface TargetContent {
  icon: LucideIcon;
  title: string;
  description: string;
}

export const FIRMWARE_TARGET_CONTENT: Record<FirmwareTarget, TargetContent> = {
  module: {
    icon: Cpu,
    title: 'Programming module',
    description: 'Links the tablet to the gateway.',
  },
  gateway: { icon: Router, title: 'Gateway', description: 'Links the module to the amplifier.' },
};
