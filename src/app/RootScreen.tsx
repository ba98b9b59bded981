import { useState } from 'react';

import { useSaveFlows } from '@/components/presets/useSaveFlows';
import { useActions, useServices } from '@/hooks/appContext';
import { useSession } from '@/hooks/storeHooks';
import { ConnectScreen } from '@/screens/connect/ConnectScreen';
import { TabletRequiredScreen } from '@/screens/status/TabletRequiredScreen';
import { selectHasAmplifier, selectIsUpdating } from '@/store/session/sessionStore';

import { TabNavigator } from './TabNavigator';
import type { TabName } from './tabs';

export function RootScreen() {
  const { device } = useServices();
  const { leaveSession } = useActions().connection;
  const { offerToSave } = useSaveFlows();
  const hasAmplifier = useSession(selectHasAmplifier);
  const isUpdating = useSession(selectIsUpdating);
  const [offlineTab, setOfflineTab] = useState<TabName | null>(null);

  function openOfflineTab(tabName: TabName) {
    leaveSession();
    setOfflineTab(tabName);
  }

  async function chooseModule() {
    if (!(await offerToSave())) return;
    leaveSession();
    setOfflineTab(null);
  }

  if (device.isPhone) return <TabletRequiredScreen />;
  if (!hasAmplifier && !offlineTab) return <ConnectScreen onOpenTab={openOfflineTab} />;
  // The error boundary can remount the navigator while an update has locked the tabs.
  const initialTab = isUpdating ? 'Update' : (offlineTab ?? 'Volume');
  return <TabNavigator initialTab={initialTab} onChooseModule={() => void chooseModule()} />;
}
