import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { Divider } from '@/components/common/Divider';
import { SafeArea } from '@/components/common/SafeArea';
import { useSession } from '@/hooks/storeHooks';
import { useAvailableUpdates } from '@/hooks/useAvailableUpdates';
import { selectIsUpdating } from '@/store/session/sessionStore';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

import { ModuleButton } from './ModuleButton';
import { SideBarTab } from './SideBarTab';
import { MAINTENANCE_TABS, type ShellNavigation, type TabDefinition, TUNING_TABS } from '../tabs';

export function SideBar({ activeTab, onOpenTab, onChooseModule }: ShellNavigation) {
  const { hasRail, isShort, sideBarWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const updateCount = useAvailableUpdates().length;
  const isUpdating = useSession(selectIsUpdating);

  function renderTab(tab: TabDefinition) {
    return (
      <SideBarTab
        key={tab.name}
        tab={tab}
        isActive={tab.name === activeTab}
        isDisabled={isUpdating && tab.name !== 'Update'}
        badgeCount={tab.name === 'Update' && !isUpdating ? updateCount : 0}
        onPress={() => onOpenTab(tab.name)}
      />
    );
  }

  return (
    <View
      className="border-r border-border bg-sidebar"
      style={{ width: insets.left + sideBarWidth }}
    >
      <SafeArea edges={['top', 'bottom', 'left']}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName={joinClasses(
            'grow justify-between gap-2 pb-4 pt-2',
            hasRail ? 'px-1' : 'px-3',
          )}
        >
          <View>
            {!isShort && (
              <View
                className={joinClasses(
                  'h-20 flex-row items-center gap-2.5 px-2.5 pb-1',
                  hasRail && 'justify-center',
                )}
              >
                <BrandMark size={32} />
                {!hasRail && <AppText variant="subtitle">Faceplate</AppText>}
              </View>
            )}
            <View role="tablist" className="gap-0.5">
              {TUNING_TABS.map(renderTab)}
              <View className="px-3.5 py-2.5">
                <Divider />
              </View>
              {MAINTENANCE_TABS.map(renderTab)}
            </View>
          </View>
          <ModuleButton onPress={onChooseModule} />
        </ScrollView>
      </SafeArea>
    </View>
  );
}
