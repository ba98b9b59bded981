import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SafeArea } from '@/components/common/SafeArea';
import { useSession } from '@/hooks/storeHooks';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { selectHasAmplifier, selectIsUpdating } from '@/store/session/sessionStore';

import { ComparisonBar } from './ComparisonBar';
import { ConnectionBanner } from './ConnectionBanner';
import { Header } from './Header';
import { SideBar } from './SideBar';
import { useReconnectDialogs } from './useReconnectDialogs';
import type { ShellNavigation } from '../tabs';

export function Shell({ children, ...navigation }: ShellNavigation & { children: ReactNode }) {
  const isOffline = !useSession(selectHasAmplifier);
  const isUpdating = useSession(selectIsUpdating);
  const comparison = useSession((session) => session.comparison);
  useAndroidBack(isOffline, navigation.onChooseModule);
  useAndroidBack(isUpdating);
  useReconnectDialogs();

  return (
    <View className="flex-1 flex-row">
      <SideBar {...navigation} />
      <SafeArea edges={['top', 'right', 'bottom']}>
        <Header {...navigation} />
        <ConnectionBanner onChooseModule={navigation.onChooseModule} />
        <View className="flex-1">{children}</View>
        {comparison && <ComparisonBar comparison={comparison} />}
      </SafeArea>
    </View>
  );
}
