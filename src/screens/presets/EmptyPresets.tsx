import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/common/Button';
import { StatusCard } from '@/components/feedback/StatusCard';
import { useSaveFlows } from '@/components/presets/useSaveFlows';
import { useActions } from '@/hooks/appContext';
import { usePresets, useSession } from '@/hooks/storeHooks';
import { selectCanSave, selectHasAmplifier } from '@/store/session/sessionStore';

export function EmptyPresets() {
  const { loadPresets } = useActions().presets;
  const { saveAsNew } = useSaveFlows();
  const loadStatus = usePresets((state) => state.loadStatus);
  const canSave = useSession(selectCanSave);
  const hasAmplifier = useSession(selectHasAmplifier);

  if (loadStatus === 'loading') {
    return (
      <StatusCard
        icon={Bookmark}
        isWaiting
        title="Opening your presets"
        message="This takes a moment."
      />
    );
  }
  if (loadStatus === 'failed') {
    return (
      <StatusCard
        icon={TriangleAlert}
        tone="warning"
        title="Your presets couldn’t be read"
        message="They are still on this tablet, and nothing was changed."
      >
        <Button label="Try again" variant="primary" onPress={loadPresets} />
      </StatusCard>
    );
  }
  return (
    <StatusCard
      icon={Bookmark}
      title="No presets yet"
      message={
        hasAmplifier
          ? 'Save the amplifier’s settings to compare setups, or to reuse them at the next job.'
          : 'Connect to an amplifier, tune it, and save its settings here.'
      }
    >
      <Button
        label="Save current"
        icon={Plus}
        variant="primary"
        isDisabled={!canSave}
        onPress={saveAsNew}
      />
    </StatusCard>
  );
}
