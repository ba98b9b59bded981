import { View } from 'react-native';

import { SectionLabel } from '@/components/common/SectionLabel';
import { ValueRow } from '@/components/settings/ValueRow';
import type { PresetProgram } from '@/domain/presets/preset';
import type { SettingKey } from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';
import { formatSettingValue } from '@/domain/settings/formatting';
import { listSettings, pickSettings } from '@/domain/settings/operations';

import { PresetCurve } from './PresetCurve';

const SUMMARY_KEYS: SettingKey[] = [
  'input',
  'masterVolume',
  'limiterPct',
  'eqMode',
  'sub.enabled',
  'sub.crossoverHz',
];

export function SummaryRows({ settings, inputs }: Pick<PresetProgram, 'settings' | 'inputs'>) {
  return (
    <View>
      {listSettings(pickSettings(settings, SUMMARY_KEYS)).map(({ key, value }) => (
        <ValueRow
          key={key}
          label={getSettingLabel(key)}
          text={formatSettingValue(key, value, inputs)}
        />
      ))}
    </View>
  );
}

/** Describes `preset` from its record alone, for use without an amplifier. */
export function PresetSummary({ preset }: { preset: PresetProgram }) {
  return (
    <>
      <PresetCurve curve={preset.eqCurve} />
      <SectionLabel>Summary</SectionLabel>
      <SummaryRows settings={preset.settings} inputs={preset.inputs} />
    </>
  );
}
