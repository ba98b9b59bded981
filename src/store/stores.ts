import type { ModuleLink } from '@/link/moduleLink';
import type { Services } from '@/services/services';

import { createFirmwareStore } from './firmware/firmwareStore';
import { createHistoryStore } from './history/historyStore';
import { createPreferenceStore } from './preferences/preferenceStore';
import { createPresetStore } from './presets/presetStore';
import { createScanStore } from './scan/scanStore';
import { createSessionStore } from './session/sessionStore';
import { createSettingsStore } from './settings/settingsStore';

export function createStores() {
  return {
    firmwareStore: createFirmwareStore(),
    historyStore: createHistoryStore(),
    preferenceStore: createPreferenceStore(),
    presetStore: createPresetStore(),
    scanStore: createScanStore(),
    sessionStore: createSessionStore(),
    settingsStore: createSettingsStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;

export type ToastKind = 'success' | 'info' | 'error';
export type ShowToast = (kind: ToastKind, message: string) => void;

/** The dependencies of every group of actions. */
export interface ActionContext extends Stores {
  link: ModuleLink;
  services: Services;
  showToast: ShowToast;
}
