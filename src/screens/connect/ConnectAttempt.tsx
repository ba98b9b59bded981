import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Unplug from 'lucide-react-native/icons/unplug';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { type StatusContent, StatusMessage } from '@/components/feedback/StatusMessage';
import type { ModuleDevice } from '@/domain/moduleDevice';
import { useActions } from '@/hooks/appContext';
import { useSession } from '@/hooks/storeHooks';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { ConnectFailure } from '@/session/connection/openConnection';

const FAILURE_MESSAGES: Record<ConnectFailure, StatusContent> = {
  connectFailed: {
    icon: Unplug,
    title: 'Couldn’t connect',
    message: 'Move closer, and check that no other tablet is using the module.',
  },
  ampNotResponding: {
    icon: PlugZap,
    title: 'The amplifier isn’t responding',
    message: 'Check that it is on, and that the module is pushed fully into the receiver jack.',
  },
  unsupportedProtocol: {
    icon: CircleAlert,
    title: 'This module isn’t supported',
    message: 'Its firmware needs another version of Faceplate. Check for an app update.',
  },
  invalidReply: {
    icon: CircleAlert,
    title: 'The settings couldn’t be read',
    message: 'Turn the amplifier off and on, then try again.',
  },
};

export function ConnectAttempt({ module }: { module: ModuleDevice }) {
  const { connectModule, disconnectModule } = useActions().connection;
  const failure = useSession((session) => session.connectFailure);
  const isSyncing = useSession((session) => session.connection === 'syncing');
  useAndroidBack(true, disconnectModule);

  return (
    <Card className="p-7">
      {failure ? (
        <StatusMessage tone="warning" {...FAILURE_MESSAGES[failure]}>
          <Button label="Choose another" onPress={disconnectModule} />
          <Button label="Try again" variant="primary" onPress={() => connectModule(module)} />
        </StatusMessage>
      ) : (
        <StatusMessage
          icon={BluetoothConnected}
          isWaiting
          title={isSyncing ? 'Reading the amplifier’s settings' : `Connecting to ${module.name}`}
          message="This takes a few seconds and changes nothing."
        >
          <Button label="Cancel" onPress={disconnectModule} />
        </StatusMessage>
      )}
    </Card>
  );
}
