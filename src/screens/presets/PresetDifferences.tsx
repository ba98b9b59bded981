import Check from 'lucide-react-native/icons/check';

import { SectionLabel } from '@/components/common/SectionLabel';
import { ChangeList } from '@/components/settings/ChangeList';
import { SettingRow } from '@/components/settings/SettingRow';
import type { Amplifier } from '@/domain/amplifier';
import { formatCount } from '@/domain/formatCount';
import { adaptPresetSettings } from '@/domain/presets/adaptation';
import type { PresetProgram } from '@/domain/presets/preset';
import { getEffectiveCurve } from '@/domain/settings/equalizer';
import { diffSettings } from '@/domain/settings/operations';
import { useConfirmedSettings } from '@/hooks/settingHooks';
import { useSession } from '@/hooks/storeHooks';

import { PresetCurve } from './PresetCurve';
import { SummaryRows } from './PresetSummary';

interface PresetDifferencesProps {
  preset: PresetProgram;
  amplifier: Amplifier;
}

/** Compares `preset` with the amplifier, or with side A during a comparison. */
export function PresetDifferences({ preset, amplifier }: PresetDifferencesProps) {
  const confirmedSettings = useConfirmedSettings();
  const sideASettings = useSession((session) => session.comparison?.settings.a);
  const referenceSettings = sideASettings ?? confirmedSettings;
  const referenceName = sideASettings ? 'side A' : 'the amplifier';
  const { target, skippedKeys } = adaptPresetSettings(
    preset.settings,
    referenceSettings,
    amplifier.inputs,
  );
  const changes = diffSettings(referenceSettings, target);
  return (
    <>
      <PresetCurve
        curve={preset.eqCurve}
        reference={{
          label: sideASettings ? 'Side A' : 'Amplifier now',
          curve: getEffectiveCurve(referenceSettings, amplifier.factoryEq),
        }}
      />
      {changes.length > 0 ? (
        <>
          <SectionLabel>{`${formatCount(changes.length, 'difference')} from ${referenceName}`}</SectionLabel>
          <ChangeList changes={changes} />
        </>
      ) : (
        <>
          <SettingRow
            icon={Check}
            title={`Matches ${referenceName}`}
            description={
              skippedKeys.length > 0 &&
              `Apart from ${formatCount(skippedKeys.length, 'skipped setting')}.`
            }
          />
          <SummaryRows settings={target} inputs={amplifier.inputs} />
        </>
      )}
    </>
  );
}
