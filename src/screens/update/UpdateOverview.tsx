import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import PackageOpen from 'lucide-react-native/icons/package-open';

import { StatusCard } from '@/components/feedback/StatusCard';
import { formatCount } from '@/domain/formatCount';
import { useServices } from '@/hooks/appContext';
import { useAvailableUpdates } from '@/hooks/useAvailableUpdates';
import { useOperationBlocker } from '@/hooks/useOperationBlocker';

export function UpdateOverview() {
  const { images } = useServices().firmware;
  const updateCount = useAvailableUpdates().length;
  const blockerMessage = useOperationBlocker();

  if (images.length === 0) {
    return (
      <StatusCard
        icon={PackageOpen}
        tone="neutral"
        title="No update included"
        message="This version of Faceplate includes no firmware. New firmware arrives with app updates."
      />
    );
  }
  if (updateCount === 0) {
    return (
      <StatusCard
        icon={CircleCheck}
        title="Everything is up to date"
        message="This version of Faceplate has nothing newer for the module or the gateway."
      />
    );
  }
  return (
    <StatusCard
      icon={Download}
      title={`${formatCount(updateCount, 'update')} available`}
      message={
        blockerMessage ??
        'The old firmware stays in place until the new one has arrived whole, so an interrupted update is safe.'
      }
    />
  );
}
