import { Platform, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { ScalePressable } from '@/components/common/ScalePressable';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

import type { TabDefinition } from '../tabs';

interface SideBarTabProps {
  tab: TabDefinition;
  isActive: boolean;
  isDisabled: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function SideBarTab({ tab, isActive, isDisabled, badgeCount, onPress }: SideBarTabProps) {
  const { hasRail, isShort } = useLayout();
  const color = isActive ? 'accent' : 'muted';
  return (
    <ScalePressable
      // iOS has no accessibility trait for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={badgeCount > 0 ? `${tab.name}, ${badgeCount} available` : tab.name}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={onPress}
      surfaceClassName={joinClasses(
        'items-center rounded-control',
        hasRail ? 'justify-center gap-0.5' : 'flex-row gap-3 px-3.5',
        hasRail && !isShort ? 'h-14' : 'h-12',
        isActive ? 'bg-accent-subtle' : 'bg-sidebar',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={tab.icon} color={color} />
      <AppText
        variant={hasRail ? 'tiny' : 'medium'}
        color={color}
        hasLimitedSpace={hasRail}
        className={hasRail ? '' : 'flex-1'}
      >
        {tab.name}
      </AppText>
      {badgeCount > 0 && !hasRail && <Badge label={String(badgeCount)} />}
      {badgeCount > 0 && hasRail && (
        <View className="absolute right-[18px] top-1.5 h-2 w-2 rounded-full bg-accent" />
      )}
    </ScalePressable>
  );
}
