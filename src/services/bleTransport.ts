export type Unsubscribe = () => void;

/** `unknown` is transient: the adapter is starting or resetting. */
export type AdapterState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

/** `blocked` means that the system no longer prompts, and only its settings can grant access. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type ScanFailure = 'locationOff' | 'scanFailed';

export interface Advertisement {
  id: string;
  name: string | null;
  rssi: number | null;
}

export interface ScanListeners {
  onAdvertisement: (advertisement: Advertisement) => void;
  /** Called at most once, after which the scan has ended. */
  onFailure: (failure: ScanFailure) => void;
}

export interface GattProfile {
  serviceUuid: string;
  writeCharacteristicUuid: string;
  notifyCharacteristicUuid: string;
}

export interface ConnectOptions {
  deviceId: string;
  profile: GattProfile;
  /** Discards the system's cached GATT table, which is stale after a firmware update. */
  shouldRefreshServices: boolean;
  /** Cancels the attempt, which then rejects. Has no effect on an established connection. */
  signal: AbortSignal;
  onFragment: (fragment: Uint8Array) => void;
  /** Called at most once, when an established connection ends other than by `close`. */
  onDisconnect: () => void;
}

export interface BleConnection {
  /** The negotiated ATT MTU in bytes. */
  mtu: number;
  /** Resolves when the system has accepted `fragment`. The caller keeps one write in flight. */
  writeFragment: (fragment: Uint8Array) => Promise<void>;
  /** Idempotent, and never rejects. No listener of this connection is called afterwards. */
  close: () => Promise<void>;
}

/** The Bluetooth Low Energy central. It moves bytes and is independent of the module protocol. */
export interface BleTransport {
  /** Prompts the user if the permission is missing. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Calls `listener` asynchronously with the current state, then on every change. */
  watchAdapterState: (listener: (state: AdapterState) => void) => Unsubscribe;
  /** Requires adapter state `on`. Replaces a running scan. */
  startScan: (serviceUuid: string, listeners: ScanListeners) => Unsubscribe;
  /** Connects, discovers services and subscribes to notifications, each step with a timeout. */
  connectDevice: (options: ConnectOptions) => Promise<BleConnection>;
}
