import { useStore } from 'zustand';

import type { ScanResult } from '@/session/connection/moduleScanner';
import type { FirmwareState } from '@/store/firmware/firmwareStore';
import type { HistoryState } from '@/store/history/historyStore';
import type { PreferenceState } from '@/store/preferences/preferenceStore';
import type { PresetState } from '@/store/presets/presetStore';
import type { SessionState } from '@/store/session/sessionStore';
import type { SettingsState } from '@/store/settings/settingsStore';

import { useStores } from './appContext';

export function useFirmware<Slice>(selector: (state: FirmwareState) => Slice): Slice {
  return useStore(useStores().firmwareStore, selector);
}

export function useHistory<Slice>(selector: (state: HistoryState) => Slice): Slice {
  return useStore(useStores().historyStore, selector);
}

export function usePreferences<Slice>(selector: (state: PreferenceState) => Slice): Slice {
  return useStore(useStores().preferenceStore, selector);
}

export function usePresets<Slice>(selector: (state: PresetState) => Slice): Slice {
  return useStore(useStores().presetStore, selector);
}

export function useScan<Slice>(selector: (state: ScanResult) => Slice): Slice {
  return useStore(useStores().scanStore, selector);
}

export function useSession<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useStores().sessionStore, selector);
}

export function useSettings<Slice>(selector: (state: SettingsState) => Slice): Slice {
  return useStore(useStores().settingsStore, selector);
}
