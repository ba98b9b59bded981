import type { ReactNode } from 'react';

import type { SettingKey } from '@/domain/settings/ampSettings';
import { useSupportedKeys } from '@/hooks/settingHooks';

interface IfSupportedProps {
  settingKeys: SettingKey[];
  fallback?: ReactNode;
  children: ReactNode;
}

/** Renders `children` if the amplifier reports at least one of `settingKeys`. */
export function IfSupported({ settingKeys, fallback, children }: IfSupportedProps) {
  return useSupportedKeys(settingKeys).length > 0 ? children : fallback;
}
