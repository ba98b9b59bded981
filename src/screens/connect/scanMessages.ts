import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform } from 'react-native';

import type { StatusContent } from '@/components/feedback/StatusMessage';
import type { SystemSettingsPage } from '@/services/services';
import type { ScanStatus } from '@/session/connection/moduleScanner';

interface ScanMessage extends StatusContent {
  settingsPage?: SystemSettingsPage;
  canRetry?: boolean;
}

const SEARCHING: ScanMessage = {
  icon: BluetoothSearching,
  title: 'Looking for modules',
  message: 'Modules within Bluetooth range will appear here.',
};

/** What Connect shows while no module is listed. */
export const SCAN_MESSAGES: Record<ScanStatus, ScanMessage> = {
  starting: SEARCHING,
  scanning: SEARCHING,
  noneFound: {
    icon: PlugZap,
    tone: 'neutral',
    title: 'No module found yet',
    message: 'Check that the module is plugged in and powered, and move closer to it.',
  },
  bluetoothOff: {
    icon: BluetoothOff,
    tone: 'warning',
    title: 'Bluetooth is off',
    // iOS can open only the app's own page of Settings.
    message:
      Platform.OS === 'ios'
        ? 'Open Settings, choose Bluetooth at the top of the list, and turn it on.'
        : 'Turn Bluetooth on so that Faceplate can find the module.',
    settingsPage: 'bluetooth',
  },
  permissionDenied: {
    icon: Lock,
    tone: 'warning',
    title: 'Faceplate needs your permission',
    message: 'It is used only to find the module over Bluetooth.',
    canRetry: true,
  },
  permissionBlocked: {
    icon: Lock,
    tone: 'warning',
    title: 'Bluetooth access is turned off',
    message:
      Platform.OS === 'android'
        ? 'In Faceplate’s permissions, allow Nearby devices, or Location on older tablets.'
        : 'Allow Bluetooth in Faceplate’s settings, then come back.',
    settingsPage: 'app',
    // Android also reports a prompt that was merely dismissed as blocked.
    canRetry: true,
  },
  locationOff: {
    icon: MapPinOff,
    tone: 'warning',
    title: 'Location is off',
    message:
      'This version of Android needs it to find Bluetooth devices. Faceplate never reads it.',
    settingsPage: 'location',
    canRetry: true,
  },
  unsupported: {
    icon: BluetoothOff,
    tone: 'neutral',
    title: 'This tablet can’t reach the module',
    message: 'Use a tablet with Bluetooth 4.0 or later.',
  },
  scanFailed: {
    icon: TriangleAlert,
    tone: 'warning',
    title: 'The search stopped',
    message: 'If it happens again, turn Bluetooth off and on.',
    canRetry: true,
  },
};
