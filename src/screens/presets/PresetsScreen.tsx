import { useState } from 'react';
import { View } from 'react-native';

import { usePresets, useSession } from '@/hooks/storeHooks';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

import { EmptyPresets } from './EmptyPresets';
import { PresetDetail } from './PresetDetail';
import { PresetList } from './PresetList';
import { StorageNotices } from './StorageNotices';

export function PresetsScreen() {
  const { isStacked } = useLayout();
  const presets = usePresets((state) => state.presets);
  const defaultId = useSession(
    (session) => session.comparison?.preset.id ?? session.activePresetId,
  );
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPreset = presets.find(({ id }) => id === (selectedId ?? defaultId)) ?? presets[0];

  return (
    <View className="flex-1 gap-4 px-6 pb-4">
      <StorageNotices />
      {selectedPreset ? (
        <View className={joinClasses('flex-1 gap-4', !isStacked && 'flex-row')}>
          <View className={isStacked ? 'flex-[0.72]' : 'flex-[0.62]'}>
            <PresetList presets={presets} selectedId={selectedPreset.id} onSelect={setSelectedId} />
          </View>
          <PresetDetail key={selectedPreset.id} preset={selectedPreset} onSelect={setSelectedId} />
        </View>
      ) : (
        <EmptyPresets />
      )}
    </View>
  );
}
