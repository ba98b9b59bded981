import { isImageInstalled } from '@/domain/firmware';
import type { Unsubscribe } from '@/services/bleTransport';

import type { Stores } from '../stores';

/**
 * Keeps the last update's result true on each new connection: clears it for another amplifier, and
 * turns a failure into a success if the new version is running after all.
 */
export function reviseUpdateResult({ firmwareStore, sessionStore }: Stores): Unsubscribe {
  return sessionStore.subscribe(({ amplifier }, previous) => {
    const { update } = firmwareStore.getState();
    if (!update || update.status === 'running' || amplifier === previous.amplifier) return;
    if (!amplifier || amplifier.ampSerial !== previous.amplifier?.ampSerial) {
      firmwareStore.setState({ update: null });
    } else if (isImageInstalled(update.image, amplifier)) {
      firmwareStore.setState({ update: { status: 'succeeded', image: update.image } });
    }
  });
}
