import { Fragment, useEffect } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Spinner } from '@/components/common/Spinner';
import { StatusMessage } from '@/components/feedback/StatusMessage';
import type { ModuleDevice } from '@/domain/moduleDevice';
import { useActions, useServices } from '@/hooks/appContext';
import { usePreferences, useScan } from '@/hooks/storeHooks';
import type { ScanStatus } from '@/session/connection/moduleScanner';

import { ModuleRow } from './ModuleRow';
import { SCAN_MESSAGES } from './scanMessages';

const SEARCHING_STATUSES: ScanStatus[] = ['starting', 'scanning', 'noneFound'];

function ScanStatusCard({ status }: { status: ScanStatus }) {
  const { scan } = useActions();
  const { device } = useServices();
  const { settingsPage, canRetry, ...content } = SCAN_MESSAGES[status];
  return (
    <Card className="p-7">
      <StatusMessage {...content}>
        {settingsPage && (
          <Button
            label="Open settings"
            variant="primary"
            onPress={() => device.openSystemSettings(settingsPage)}
          />
        )}
        {canRetry && (
          <Button
            label="Try again"
            variant={settingsPage ? 'secondary' : 'primary'}
            onPress={scan.startScan}
          />
        )}
      </StatusMessage>
    </Card>
  );
}

function ModuleList({ modules }: { modules: ModuleDevice[] }) {
  const lastModule = usePreferences((preferences) => preferences.lastModule);
  const orderedModules = [
    ...modules.filter(({ id }) => id === lastModule?.id),
    ...modules.filter(({ id }) => id !== lastModule?.id),
  ];
  return (
    <Card className="px-5 py-1">
      {orderedModules.map((module, rowIndex) => (
        <Fragment key={module.id}>
          {rowIndex > 0 && <Divider />}
          <ModuleRow
            module={module}
            lastConnectedAt={module.id === lastModule?.id ? lastModule.lastConnectedAt : null}
          />
        </Fragment>
      ))}
    </Card>
  );
}

/** Scans while it is mounted. */
export function ModuleScan() {
  const { scan } = useActions();
  const status = useScan((state) => state.status);
  const modules = useScan((state) => state.modules);

  useEffect(() => {
    scan.startScan();
    return scan.stopScan;
  }, [scan]);

  return (
    <View className="gap-2.5">
      {SEARCHING_STATUSES.includes(status) && (
        <View className="flex-row items-center justify-between">
          <SectionLabel>Nearby</SectionLabel>
          <View className="flex-row items-center gap-2">
            <Spinner />
            <AppText variant="caption" color="muted">
              Searching
            </AppText>
          </View>
        </View>
      )}
      {modules.length > 0 ? <ModuleList modules={modules} /> : <ScanStatusCard status={status} />}
    </View>
  );
}
