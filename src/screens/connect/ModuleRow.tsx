import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ScalePressable } from '@/components/common/ScalePressable';
import { SignalBars } from '@/components/common/SignalBars';
import { SettingRow } from '@/components/settings/SettingRow';
import { formatDayAndTime } from '@/domain/dates';
import { getSignalLevel, type ModuleDevice } from '@/domain/moduleDevice';
import { formatSigned } from '@/domain/settings/formatting';
import { useActions } from '@/hooks/appContext';

/** Indexed by signal level. */
const SIGNAL_DESCRIPTIONS = [
  'In range',
  'Weak signal, move closer',
  'Fair signal',
  'Good signal',
  'Strong signal',
];

interface ModuleRowProps {
  module: ModuleDevice;
  lastConnectedAt: string | null;
}

export function ModuleRow({ module, lastConnectedAt }: ModuleRowProps) {
  const { connection, scan } = useActions();
  const description = lastConnectedAt
    ? `Last connected ${formatDayAndTime(lastConnectedAt)}`
    : SIGNAL_DESCRIPTIONS[getSignalLevel(module.rssi)];

  function connectModule() {
    // Many Android controllers fail to connect while a scan is running.
    scan.stopScan();
    void connection.connectModule(module);
  }

  return (
    <ScalePressable
      aria-label={`${module.name}, ${description}`}
      onPress={connectModule}
      surfaceClassName="py-4"
    >
      <SettingRow icon={Bluetooth} title={module.name} description={description}>
        {module.rssi !== null && (
          <AppText variant="numberSmall" color="muted">
            {formatSigned(module.rssi)} dBm
          </AppText>
        )}
        <SignalBars rssi={module.rssi} />
        <Icon icon={ChevronRight} color="muted" />
      </SettingRow>
    </ScalePressable>
  );
}
