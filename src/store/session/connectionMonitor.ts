import type { Unsubscribe } from '@/services/bleTransport';
import { startSettingsPoller } from '@/session/settings/settingsPoller';

import type { ConnectionActions } from './connectionActions';
import { refreshSettings } from '../settings/refreshSettings';
import type { ActionContext } from '../stores';

/** Detects a lost link while the session is `ready`, and polls while it is also in the foreground. */
export function monitorConnection(
  context: ActionContext,
  connection: ConnectionActions,
): Unsubscribe {
  const { link, services, sessionStore } = context;
  let isForeground = true;
  let stopPoller: Unsubscribe | undefined;

  function isReady() {
    return sessionStore.getState().connection === 'ready';
  }

  function updatePoller() {
    if (isReady() && isForeground) {
      stopPoller ??= startSettingsPoller(link, {
        refreshSettings: () => refreshSettings(context),
        onAmplifierUnreachable: connection.handleLinkLoss,
      });
    } else {
      stopPoller?.();
      stopPoller = undefined;
    }
  }

  const subscriptions = [
    sessionStore.subscribe(updatePoller),
    services.device.watchForeground((isNowForeground) => {
      isForeground = isNowForeground;
      updatePoller();
      // The remote may have been used while the app was not polling.
      if (isForeground && isReady()) void refreshSettings(context);
    }),
    // A connection attempt and a firmware update each handle their own disconnects.
    link.onLinkLost(() => {
      if (isReady()) connection.handleLinkLoss();
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopPoller?.();
  };
}
