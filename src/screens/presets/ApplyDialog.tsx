import { useState } from 'react';

import { Toggle } from '@/components/controls/Toggle';
import { ConnectionNotice } from '@/components/feedback/ConnectionNotice';
import { Dialog } from '@/components/feedback/Dialog';
import { LoudnessWarning } from '@/components/feedback/LoudnessWarning';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { ChangeList } from '@/components/settings/ChangeList';
import { SettingRow } from '@/components/settings/SettingRow';
import { formatCount } from '@/domain/formatCount';
import type { PresetProgram } from '@/domain/presets/preset';
import { findLoudChanges } from '@/domain/settings/loudness';
import { diffSettings } from '@/domain/settings/operations';
import { useActions } from '@/hooks/appContext';
import { useConfirmedSettings } from '@/hooks/settingHooks';
import { useSession } from '@/hooks/storeHooks';
import { selectCanStartOperation } from '@/store/session/sessionStore';
import type { PlanProgress } from '@/store/settings/planRunner';

import { MismatchWarning } from './MismatchWarning';
import { useAdaptedPreset } from './useAdaptedPreset';

function describePlan(changeCount: number, ampModel: string | undefined): string {
  if (changeCount === 0) return `The ${ampModel} already has these settings.`;
  return `${formatCount(changeCount, 'setting')} will change on the ${ampModel}.`;
}

function describeFailure(unappliedCount: number): string {
  if (unappliedCount === 0) return 'Everything was sent, but the result couldn’t be checked.';
  return `The amplifier didn’t confirm ${formatCount(unappliedCount, 'setting')}:`;
}

function describeProgress({ confirmedCount, totalCount }: PlanProgress): string {
  if (confirmedCount === totalCount) return 'Checking the result.';
  return `${confirmedCount} of ${formatCount(totalCount, 'setting')} sent.`;
}

/** Confirms and applies `preset`. After a failure it lists what is left, and offers a retry. */
export function ApplyDialog({ preset, onClose }: { preset: PresetProgram; onClose: () => void }) {
  const { apply } = useActions();
  const ampModel = useSession((session) => session.amplifier?.ampModel);
  const canApply = useSession(selectCanStartOperation);
  const confirmedSettings = useConfirmedSettings();
  const { target } = useAdaptedPreset(preset);
  const [shouldKeepVolume, setShouldKeepVolume] = useState(false);
  const [progress, setProgress] = useState<PlanProgress | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loudChanges = findLoudChanges(confirmedSettings, target);
  const changes = diffSettings(confirmedSettings, target).filter(
    ({ key }) => !(shouldKeepVolume && key === 'masterVolume'),
  );
  const keepVolumeLabel = `Keep the master volume at ${confirmedSettings.masterVolume}`;

  async function applyPreset() {
    setProgress({ confirmedCount: 0, totalCount: changes.length });
    if (await apply.applyPreset(preset, { shouldKeepVolume, onProgress: setProgress })) {
      return onClose();
    }
    setProgress(null);
    setHasFailed(true);
  }

  if (progress) {
    // The verifying re-read counts as one more step.
    const percent = (progress.confirmedCount / (progress.totalCount + 1)) * 100;
    return (
      <Dialog
        title={`Applying “${preset.name}”`}
        message={describeProgress(progress)}
        footer={<ProgressBar label="Applying" percent={percent} />}
      />
    );
  }

  return (
    <Dialog
      title={hasFailed ? `“${preset.name}” isn’t fully applied` : `Apply “${preset.name}”?`}
      message={hasFailed ? describeFailure(changes.length) : describePlan(changes.length, ampModel)}
      onDismiss={onClose}
      footer={
        <>
          <LoudnessWarning loudChanges={loudChanges}>
            {loudChanges.some(({ key }) => key === 'masterVolume') && (
              <SettingRow title={keepVolumeLabel}>
                <Toggle
                  label={keepVolumeLabel}
                  isOn={shouldKeepVolume}
                  onChange={setShouldKeepVolume}
                />
              </SettingRow>
            )}
          </LoudnessWarning>
          <ConnectionNotice />
        </>
      }
      actions={[
        { label: hasFailed ? 'Close' : 'Cancel', onPress: onClose },
        {
          label: hasFailed ? 'Retry' : 'Apply',
          variant: 'primary',
          isDisabled: !canApply,
          onPress: applyPreset,
        },
      ]}
    >
      <MismatchWarning preset={preset} />
      <ChangeList changes={changes} />
    </Dialog>
  );
}
