import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/common/Button';

import { StatusScreen } from './StatusScreen';

export function CrashScreen({ onRecover }: { onRecover: () => void }) {
  return (
    <StatusScreen
      icon={TriangleAlert}
      tone="warning"
      title="Something went wrong"
      message="Your presets and the amplifier’s settings are unchanged."
    >
      <Button label="Back to Faceplate" variant="primary" onPress={onRecover} />
    </StatusScreen>
  );
}
