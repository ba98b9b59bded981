import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { BleManager } from 'react-native-ble-plx';

import type { Services } from '@/services/services';

import { createNativeBleTransport } from './bluetooth/nativeBleTransport';
import { createCryptoService } from './cryptoService';
import { createDeviceService } from './deviceService';
import { createFirmwareLibrary } from './firmwareLibrary';
import { ignoreRejection } from './ignoreRejection';
import firmwareManifest from '../../assets/firmware/manifest.json';

function getFirmwareAssetId(fileName: string): number {
  const requireAsset = require.context('../../assets/firmware', false, /\.bin$/);
  return requireAsset<number>(`./${fileName}`);
}

/** Call once, before the first render. The splash screen stays until `hideSplashScreen`. */
export function createNativeServices(): Services {
  ignoreRejection(preventAutoHideAsync());

  return {
    bluetooth: createNativeBleTransport({
      createClient: () => new BleManager(),
      tabletModel: modelName,
    }),
    storage: AsyncStorage,
    firmware: createFirmwareLibrary({ manifest: firmwareManifest, getAssetId: getFirmwareAssetId }),
    crypto: createCryptoService(),
    device: createDeviceService(),
  };
}
