import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { SettingKey } from '@/domain/settings/ampSettings';
import { useSession } from '@/hooks/storeHooks';

import { IfSupported } from './IfSupported';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { StatusCard } from '../feedback/StatusCard';

interface ControlScreenProps {
  settingKeys: SettingKey[];
  icon: LucideIcon;
  /** Completes "The SA-100 has no …", for an amplifier that reports none of `settingKeys`. */
  featureName: string;
  children: ReactNode;
}

export function ControlScreen({ settingKeys, icon, featureName, children }: ControlScreenProps) {
  const ampModel = useSession((session) => session.amplifier?.ampModel);
  const unsupportedCard = (
    <StatusCard
      icon={icon}
      tone="neutral"
      title={`The ${ampModel} has no ${featureName}`}
      message="There is nothing to set here for this model. Its controls are on the other tabs."
    />
  );
  return (
    <ScreenScrollView>
      <IfSupported settingKeys={settingKeys} fallback={unsupportedCard}>
        {children}
      </IfSupported>
    </ScreenScrollView>
  );
}
