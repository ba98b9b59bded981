import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { StatusCard } from '@/components/feedback/StatusCard';
import { FIRMWARE_TARGET_CONTENT } from '@/components/settings/firmwareTargets';
import { formatCount } from '@/domain/formatCount';
import { useActions } from '@/hooks/appContext';
import type { RunningUpdate } from '@/store/firmware/firmwareStore';

import { StepIndicator } from './StepIndicator';

const STEP_DETAILS = {
  verify: 'Checking the new firmware',
  restart: 'Restarting',
  reconnect: 'Reconnecting to read the version',
};

function formatDuration(seconds: number): string {
  if (seconds < 90) return formatCount(Math.max(1, seconds), 'second');
  return formatCount(Math.round(seconds / 60), 'minute');
}

function describeProgress({ image, progress, isCancelling }: RunningUpdate): string {
  const { step, acknowledgedBytes, remainingSeconds, isResuming } = progress;
  if (isCancelling) return 'Cancelling';
  if (step !== 'transfer') return STEP_DETAILS[step];
  if (isResuming) return 'Reconnecting to carry on from here';
  const amount = `${Math.round(acknowledgedBytes / 1024)} of ${Math.round(image.sizeBytes / 1024)} KB`;
  return remainingSeconds === null
    ? amount
    : `${amount} · about ${formatDuration(remainingSeconds)} left`;
}

export function UpdateProgressCard({ update }: { update: RunningUpdate }) {
  const { cancelUpdate } = useActions().firmware;
  const { image, progress, isCancelling } = update;
  const { icon, title } = FIRMWARE_TARGET_CONTENT[image.target];
  const percent = (progress.acknowledgedBytes / image.sizeBytes) * 100;
  return (
    <StatusCard
      icon={icon}
      title={`Updating the ${title.toLowerCase()}`}
      message="Keep the tablet nearby and the amplifier on."
    >
      <View className="w-full max-w-[600px] items-center gap-6">
        <View className="gap-2 self-stretch">
          <View className="flex-row items-end justify-between gap-4">
            <AppText variant="numberDisplay">{Math.floor(percent)}%</AppText>
            <AppText color="muted" className="shrink pb-1 text-right">
              {describeProgress(update)}
            </AppText>
          </View>
          <ProgressBar label="Transfer" percent={percent} />
        </View>
        <StepIndicator currentStep={progress.step} currentStatus="running" />
        <Button
          label="Cancel update"
          isDisabled={isCancelling || progress.step !== 'transfer'}
          onPress={cancelUpdate}
        />
      </View>
    </StatusCard>
  );
}
