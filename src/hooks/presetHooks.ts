import type { PresetProgram } from '@/domain/presets/preset';
import { selectPreset } from '@/store/presets/presetStore';

import { usePresets, useSession } from './storeHooks';

export function useActivePreset(): PresetProgram | undefined {
  const activePresetId = useSession((session) => session.activePresetId);
  return usePresets((state) => selectPreset(state, activePresetId));
}

export function useHasWriteFailed(presetId: string | undefined): boolean {
  return usePresets(({ failedWriteIds }) => failedWriteIds.some((id) => id === presetId));
}
