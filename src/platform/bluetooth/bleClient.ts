import type {
  BleError,
  BleManager,
  Characteristic,
  ConnectionOptions,
  ConnectionPriority,
  Device,
  ScanOptions,
  Subscription,
} from 'react-native-ble-plx';

export type ScannedDevice = Pick<Device, 'id' | 'name' | 'localName' | 'rssi'>;
export type ScanListener = (error: BleError | null, device: ScannedDevice | null) => void;
export type MonitorListener = (
  error: BleError | null,
  characteristic: Pick<Characteristic, 'value'> | null,
) => void;

/** The methods of `BleManager` that the transport calls, with only the result fields it reads. */
export interface BleClient {
  state: BleManager['state'];
  onStateChange: BleManager['onStateChange'];
  startDeviceScan: (uuids: string[], options: ScanOptions, listener: ScanListener) => Promise<void>;
  stopDeviceScan: BleManager['stopDeviceScan'];
  connectToDevice: (deviceId: string, options: ConnectionOptions) => Promise<unknown>;
  cancelDeviceConnection: (deviceId: string) => Promise<unknown>;
  isDeviceConnected: BleManager['isDeviceConnected'];
  onDeviceDisconnected: (deviceId: string, listener: () => void) => Subscription;
  discoverAllServicesAndCharacteristicsForDevice: (deviceId: string) => Promise<unknown>;
  characteristicsForDevice: (
    deviceId: string,
    serviceUuid: string,
  ) => Promise<Pick<Characteristic, 'uuid'>[]>;
  requestMTUForDevice: (deviceId: string, mtu: number) => Promise<Pick<Device, 'mtu'>>;
  requestConnectionPriorityForDevice: (
    deviceId: string,
    priority: ConnectionPriority,
  ) => Promise<unknown>;
  monitorCharacteristicForDevice: (
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: MonitorListener,
  ) => Subscription;
  writeCharacteristicWithoutResponseForDevice: (
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    base64Value: string,
    transactionId: string,
  ) => Promise<unknown>;
  cancelTransaction: BleManager['cancelTransaction'];
}
