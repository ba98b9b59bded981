import Unplug from 'lucide-react-native/icons/unplug';

import { useSession } from '@/hooks/storeHooks';

import { Notice } from './Notice';

/** Explains a dialog's disabled action while the link is lost, since it covers the banner. */
export function ConnectionNotice() {
  const isLost = useSession((session) => session.connection === 'lost');
  if (!isLost) return null;
  return <Notice icon={Unplug} title="Connection lost." message="You can go on once it is back." />;
}
