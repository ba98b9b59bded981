import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Fragment } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/Spinner';
import { UPDATE_STEPS, type UpdateStep } from '@/session/firmware/updateProgress';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

const STEP_LABELS: Record<UpdateStep, string> = {
  transfer: 'Transfer',
  verify: 'Verify',
  restart: 'Restart',
  reconnect: 'Reconnect',
};

const STATUS_ICONS = {
  done: <Icon icon={CircleCheck} color="accent" />,
  running: <Spinner />,
  failed: <Icon icon={CircleX} color="destructive" />,
  waiting: <Icon icon={Circle} color="track" />,
};

interface StepIndicatorProps {
  currentStep: UpdateStep;
  currentStatus: 'running' | 'failed';
}

export function StepIndicator({ currentStep, currentStatus }: StepIndicatorProps) {
  const { isNarrow } = useLayout();
  const currentIndex = UPDATE_STEPS.indexOf(currentStep);

  function getStepStatus(stepIndex: number) {
    if (stepIndex === currentIndex) return currentStatus;
    return stepIndex < currentIndex ? 'done' : 'waiting';
  }

  return (
    <View className="flex-row items-center gap-3 self-stretch px-4">
      {UPDATE_STEPS.map((step, stepIndex) => (
        <Fragment key={step}>
          {stepIndex > 0 && <View className="h-px flex-1 bg-track" />}
          <View
            accessible
            aria-label={`${STEP_LABELS[step]}: ${getStepStatus(stepIndex)}`}
            className={joinClasses('items-center gap-2', !isNarrow && 'flex-row')}
          >
            {STATUS_ICONS[getStepStatus(stepIndex)]}
            <AppText variant="medium" color={step === currentStep ? 'foreground' : 'muted'}>
              {STEP_LABELS[step]}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
