import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ScalePressable } from '@/components/common/ScalePressable';
import { SignalBars } from '@/components/common/SignalBars';
import { useSession } from '@/hooks/storeHooks';
import { selectCanChangeModule } from '@/store/session/sessionStore';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

export function ModuleButton({ onPress }: { onPress: () => void }) {
  const { hasRail } = useLayout();
  const module = useSession((session) => session.module);
  const isLost = useSession((session) => session.connection === 'lost');
  const canChangeModule = useSession(selectCanChangeModule);
  const label = module ? 'Change module' : 'Connect';
  return (
    <ScalePressable
      aria-label={label}
      accessibilityHint={module?.name}
      disabled={!canChangeModule}
      onPress={onPress}
      surfaceClassName={joinClasses(
        'items-center rounded-xl border border-border bg-card py-2.5',
        hasRail ? 'gap-1.5 px-2' : 'flex-row gap-2.5 pl-3 pr-2',
        !canChangeModule && 'opacity-40',
      )}
    >
      <SignalBars rssi={module && !isLost ? module.rssi : null} />
      {hasRail ? (
        <AppText variant="tiny" color="muted" hasLimitedSpace className="text-center">
          {label}
        </AppText>
      ) : (
        <>
          <View className="flex-1">
            <AppText variant="captionStrong" hasLimitedSpace numberOfLines={1}>
              {module?.name ?? 'No module'}
            </AppText>
            <AppText variant="caption" color="muted" hasLimitedSpace>
              {label}
            </AppText>
          </View>
          <Icon icon={ChevronRight} color="muted" size={16} />
        </>
      )}
    </ScalePressable>
  );
}
