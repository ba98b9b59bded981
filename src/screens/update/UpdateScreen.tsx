import BatteryLow from 'lucide-react-native/icons/battery-low';
import { useEffect } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Notice } from '@/components/feedback/Notice';
import { FIRMWARE_TARGETS, isBatterySufficient, MIN_BATTERY_PERCENT } from '@/domain/firmware';
import { useActions } from '@/hooks/appContext';
import { useFirmware, useSession } from '@/hooks/storeHooks';
import { useAvailableUpdates } from '@/hooks/useAvailableUpdates';
import { selectCanStartOperation } from '@/store/session/sessionStore';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

import { TargetCard } from './TargetCard';
import { UpdateOverview } from './UpdateOverview';
import { UpdateProgressCard } from './UpdateProgressCard';
import { UpdateResultCard } from './UpdateResultCard';

const BATTERY_POLL_INTERVAL_MS = 5000;

/** Polls, because Android reports battery changes only at its low and okay thresholds. */
function useBatteryPercent() {
  const { refreshBattery } = useActions().firmware;
  useEffect(() => {
    void refreshBattery();
    const timer = setInterval(() => void refreshBattery(), BATTERY_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshBattery]);
  return useFirmware((state) => state.batteryPercent);
}

function BatteryNotice({ batteryPercent }: { batteryPercent: number | null | undefined }) {
  if (batteryPercent === undefined || isBatterySufficient(batteryPercent)) return null;
  return (
    <Notice
      icon={BatteryLow}
      title={
        batteryPercent === null
          ? 'The battery level can’t be read.'
          : `The battery is at ${batteryPercent}%.`
      }
      message={`The tablet needs at least ${MIN_BATTERY_PERCENT}% to start an update.`}
    />
  );
}

export function UpdateScreen() {
  const { isStacked } = useLayout();
  const update = useFirmware((state) => state.update);
  const batteryPercent = useBatteryPercent();
  const hasUpdates = useAvailableUpdates().length > 0;
  const canStart =
    useSession(selectCanStartOperation) && isBatterySufficient(batteryPercent ?? null);
  const isRunning = update?.status === 'running';

  return (
    <ScreenScrollView>
      {hasUpdates && !isRunning && <BatteryNotice batteryPercent={batteryPercent} />}
      {!update && <UpdateOverview />}
      {isRunning && <UpdateProgressCard update={update} />}
      {update && !isRunning && <UpdateResultCard update={update} canRetry={canStart} />}
      <View className={joinClasses('gap-4', !isStacked && 'flex-row')}>
        {FIRMWARE_TARGETS.map((target) => (
          <TargetCard
            key={target}
            target={target}
            canStart={canStart}
            className={isStacked ? '' : 'flex-1'}
          />
        ))}
      </View>
    </ScreenScrollView>
  );
}
