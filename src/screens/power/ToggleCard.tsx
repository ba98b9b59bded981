import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { IfSupported } from '@/components/settings/IfSupported';
import { SettingRow } from '@/components/settings/SettingRow';
import { SettingToggle } from '@/components/settings/SettingToggle';
import type { ToggleKey } from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';
import { joinClasses } from '@/theme/joinClasses';

interface ToggleCardProps {
  settingKey: ToggleKey;
  icon: LucideIcon;
  description: ReactNode;
  className?: string;
  /** The controls that depend on the toggle. */
  children?: ReactNode;
}

export function ToggleCard({
  settingKey,
  icon,
  description,
  className,
  children,
}: ToggleCardProps) {
  return (
    <IfSupported settingKeys={[settingKey]}>
      <Card className={joinClasses('gap-4 px-5 py-[18px]', className)}>
        <SettingRow icon={icon} title={getSettingLabel(settingKey)} description={description}>
          <SettingToggle settingKey={settingKey} />
        </SettingRow>
        {children}
      </Card>
    </IfSupported>
  );
}
