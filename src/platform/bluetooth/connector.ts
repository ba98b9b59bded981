import PQueue from 'p-queue';

import type { BleConnection, BleTransport, ConnectOptions } from '@/services/bleTransport';

import type { BleClient } from './bleClient';
import { openConnection, type NativeConnection } from './connection';
import { assertNotAborted } from './connectStep';
import { setUpLink } from './linkSetup';

/**
 * Keeps at most one attempt and one connection. The library identifies both by device id, so
 * overlapping calls would cancel each other.
 */
export function createConnector(
  getClient: () => BleClient,
  tabletModel: string | null,
): Pick<BleTransport, 'connectDevice'> {
  const attemptQueue = new PQueue({ concurrency: 1 });
  let latestConnection: NativeConnection | undefined;

  async function runAttempt(options: ConnectOptions): Promise<BleConnection> {
    assertNotAborted(options.signal);
    await latestConnection?.terminateConnection();

    const client = getClient();
    const mtu = await setUpLink(client, options, tabletModel);
    latestConnection = openConnection(client, options, mtu);
    return latestConnection;
  }

  return { connectDevice: (options) => attemptQueue.add(() => runAttempt(options)) };
}
