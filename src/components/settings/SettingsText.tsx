import type { AmpSettings } from '@/domain/settings/ampSettings';
import { useSettings } from '@/hooks/storeHooks';
import { selectDisplayedSettings } from '@/store/settings/settingsStore';

/** A string, for use inside a text, that follows a drag without re-rendering its parent. */
export function SettingsText({ formatText }: { formatText: (settings: AmpSettings) => string }) {
  return useSettings((state) => formatText(selectDisplayedSettings(state)));
}
