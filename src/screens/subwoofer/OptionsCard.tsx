import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { RowGroup } from '@/components/settings/RowGroup';
import { SettingRow } from '@/components/settings/SettingRow';
import { SettingsText } from '@/components/settings/SettingsText';
import { SettingToggle } from '@/components/settings/SettingToggle';
import type { AmpSettings } from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';
import { useSupportedKeys } from '@/hooks/settingHooks';

type OptionKey = 'sub.slopeDbOct' | 'sub.phaseDeg' | 'sub.mainsHighPass';
export const OPTION_KEYS: OptionKey[] = ['sub.slopeDbOct', 'sub.phaseDeg', 'sub.mainsHighPass'];

function describeHighPass({ 'sub.crossoverHz': crossoverHz }: AmpSettings): string {
  return crossoverHz ? `Follows the crossover: ${crossoverHz} Hz` : 'Follows the crossover';
}

export function OptionsCard({ isDisabled }: { isDisabled: boolean }) {
  return (
    <RowGroup>
      {useSupportedKeys(OPTION_KEYS).map((key) =>
        key === 'sub.mainsHighPass' ? (
          <SettingRow
            key={key}
            title={getSettingLabel(key)}
            description={<SettingsText formatText={describeHighPass} />}
          >
            <SettingToggle settingKey={key} isDisabled={isDisabled} />
          </SettingRow>
        ) : (
          <ChoiceRow key={key} settingKey={key} isDisabled={isDisabled} />
        ),
      )}
    </RowGroup>
  );
}
