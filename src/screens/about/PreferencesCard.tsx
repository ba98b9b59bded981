import { View } from 'react-native';

import { type Segment, SegmentedControl } from '@/components/controls/SegmentedControl';
import { Toggle } from '@/components/controls/Toggle';
import { RowGroup } from '@/components/settings/RowGroup';
import { SettingRow } from '@/components/settings/SettingRow';
import { useActions } from '@/hooks/appContext';
import { usePreferences } from '@/hooks/storeHooks';
import type { Appearance } from '@/store/preferences/preferenceStore';

const APPEARANCE_SEGMENTS: Segment<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesCard() {
  const { setPreference } = useActions().preferences;
  const appearance = usePreferences((preferences) => preferences.appearance);
  const hasHaptics = usePreferences((preferences) => preferences.hasHaptics);
  return (
    <RowGroup title="This app">
      <SettingRow title="Appearance">
        <View className="w-60">
          <SegmentedControl
            label="Appearance"
            segments={APPEARANCE_SEGMENTS}
            value={appearance}
            onChange={(value) => setPreference('appearance', value)}
          />
        </View>
      </SettingRow>
      <SettingRow title="Haptics" description="A click at each step, on tablets that vibrate.">
        <Toggle
          label="Haptics"
          isOn={hasHaptics}
          onChange={(value) => setPreference('hasHaptics', value)}
        />
      </SettingRow>
    </RowGroup>
  );
}
