import type { Unsubscribe } from '@/services/bleTransport';
import { startModuleScanner } from '@/session/connection/moduleScanner';

import type { ActionContext } from '../stores';

export function createScanActions({ link, services, scanStore, sessionStore }: ActionContext) {
  let stopScanner: Unsubscribe | undefined;

  function stopScan() {
    stopScanner?.();
    stopScanner = undefined;
    scanStore.setState(scanStore.getInitialState());
    if (sessionStore.getState().connection === 'scanning') {
      sessionStore.setState({ connection: 'idle' });
    }
  }

  /** Starts or restarts the scan, and prompts for permission if it is missing. */
  function startScan() {
    stopScan();
    if (sessionStore.getState().connection !== 'idle') return;
    sessionStore.setState({ connection: 'scanning' });
    stopScanner = startModuleScanner(link, services, scanStore.setState);
  }

  return { startScan, stopScan };
}
