import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { StatusCard } from '@/components/feedback/StatusCard';
import { FIRMWARE_TARGET_CONTENT } from '@/components/settings/firmwareTargets';
import { getInstalledVersion } from '@/domain/firmware';
import { useActions } from '@/hooks/appContext';
import { useSession } from '@/hooks/storeHooks';
import type { UpdateFailure } from '@/session/firmware/firmwareUpdate';
import type { FinishedUpdate } from '@/store/firmware/firmwareStore';

import { StepIndicator } from './StepIndicator';

const FAILURE_MESSAGES: Record<UpdateFailure, string> = {
  damagedImage:
    'The firmware in this app is damaged, so nothing was sent. Check for an app update.',
  transferFailed: 'The transfer kept stalling. Move closer to the module.',
  checksumMismatch: 'The firmware was damaged on the way, so it was discarded.',
  moduleUnreachable: 'The module couldn’t be reached.',
  amplifierChanged: 'The module was moved to another amplifier.',
  versionUnchanged: 'The new firmware didn’t start.',
};

interface UpdateResultCardProps {
  update: FinishedUpdate;
  canRetry: boolean;
}

export function UpdateResultCard({ update, canRetry }: UpdateResultCardProps) {
  const { startUpdate } = useActions().firmware;
  const { target, version } = update.image;
  const versionSentence = useSession(({ amplifier, connection }) =>
    amplifier && connection === 'ready'
      ? `Version ${getInstalledVersion(amplifier, target)} is still installed.`
      : 'Reconnect to see which version is installed.',
  );

  if (update.status === 'failed') {
    return (
      <StatusCard
        icon={TriangleAlert}
        tone="destructive"
        title="The update didn’t finish"
        message={`${FAILURE_MESSAGES[update.failure]} ${versionSentence}`}
      >
        <View className="w-full max-w-[600px] items-center gap-6">
          <StepIndicator currentStep={update.step} currentStatus="failed" />
          <Button
            label="Retry"
            variant="primary"
            isDisabled={!canRetry}
            onPress={() => startUpdate(target)}
          />
        </View>
      </StatusCard>
    );
  }
  if (update.status === 'cancelled') {
    return (
      <StatusCard
        icon={CircleX}
        tone="neutral"
        title="Update cancelled"
        message={versionSentence}
      />
    );
  }
  return (
    <StatusCard
      icon={CircleCheck}
      title={`${FIRMWARE_TARGET_CONTENT[target].title} updated`}
      message={`It has restarted and is running version ${version}.`}
    />
  );
}
