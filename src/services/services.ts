import type { FirmwareImage } from '@/domain/firmware';

import type { BleTransport, Unsubscribe } from './bleTransport';

/** The subset of AsyncStorage that the app uses. Every method can reject. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface FirmwareLibrary {
  images: FirmwareImage[];
  /** Returns the image's bytes without verifying them. */
  loadImage: (image: FirmwareImage) => Promise<Uint8Array<ArrayBuffer>>;
}

export interface CryptoService {
  createUuid: () => string;
  /** Returns the digest in lowercase hexadecimal. */
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
}

export type SystemSettingsPage = 'bluetooth' | 'location' | 'app';

/** The tablet and its operating system. No method throws or rejects. */
export interface DeviceService {
  appVersion: string;
  isPhone: boolean;
  /** Returns a fraction from 0 to 1, or null when the level is unknown. */
  getBatteryLevel: () => Promise<number | null>;
  setKeepAwake: (isEnabled: boolean) => void;
  playHapticTick: () => void;
  openSystemSettings: (page: SystemSettingsPage) => void;
  /** Calls `listener` whenever the app enters or leaves the foreground. */
  watchForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  hideSplashScreen: () => void;
}

/** Everything outside the JavaScript runtime. An entry point passes it to `App`. */
export interface Services {
  bluetooth: BleTransport;
  storage: KeyValueStorage;
  firmware: FirmwareLibrary;
  crypto: CryptoService;
  device: DeviceService;
}
