import AudioLines from 'lucide-react-native/icons/audio-lines';
import Tablet from 'lucide-react-native/icons/tablet';

import { Column, Columns } from '@/components/common/Columns';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { useSession } from '@/hooks/storeHooks';
import { useDialogs } from '@/hooks/useDialogs';
import { useOperationBlocker } from '@/hooks/useOperationBlocker';

import { ResetAmplifierDialog } from './ResetAmplifierDialog';
import { ResetAppDialog } from './ResetAppDialog';
import { ResetCard } from './ResetCard';

export function ResetScreen() {
  const { showDialog } = useDialogs();
  const blockerMessage = useOperationBlocker();
  const isComparing = useSession((session) => session.comparison !== null);
  return (
    <ScreenScrollView>
      <Columns>
        <Column>
          <ResetCard
            icon={AudioLines}
            tone="warning"
            title="Reset the amplifier"
            message="Start again from the factory settings."
            resetItems={[
              'Volume, input and max output',
              'Equalizer, including the User curve',
              'Power and subwoofer settings',
            ]}
            keptItems={['Presets and firmware stay']}
            actionLabel="Reset amplifier"
            blockerMessage={blockerMessage}
            onPress={() => showDialog((onClose) => <ResetAmplifierDialog onClose={onClose} />)}
          />
        </Column>
        <Column>
          <ResetCard
            icon={Tablet}
            title="Reset the app"
            message="Return Faceplate to how it was installed."
            resetItems={[
              'Appearance and haptics',
              'The last module',
              'Presets, only if you choose',
            ]}
            keptItems={['The amplifier’s settings stay']}
            actionLabel="Reset app"
            blockerMessage={isComparing ? blockerMessage : null}
            onPress={() => showDialog((onClose) => <ResetAppDialog onClose={onClose} />)}
          />
        </Column>
      </Columns>
    </ScreenScrollView>
  );
}
