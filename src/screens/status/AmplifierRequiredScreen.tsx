import Unplug from 'lucide-react-native/icons/unplug';

import { Button } from '@/components/common/Button';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StatusCard } from '@/components/feedback/StatusCard';

export function AmplifierRequiredScreen({ onChooseModule }: { onChooseModule: () => void }) {
  return (
    <ScreenScrollView>
      <StatusCard
        icon={Unplug}
        tone="neutral"
        title="No amplifier connected"
        message="This tab needs an amplifier. Connect to its programming module first."
      >
        <Button label="Choose a module" variant="primary" onPress={onChooseModule} />
      </StatusCard>
    </ScreenScrollView>
  );
}
