const { withAndroidManifest } = require('expo/config-plugins');

const TABLET_SCREENS = {
  'android:smallScreens': 'false',
  'android:normalScreens': 'false',
  'android:largeScreens': 'true',
  'android:xlargeScreens': 'true',
  'android:requiresSmallestWidthDp': '600',
};

const FEATURES = [
  { 'android:name': 'android.hardware.bluetooth_le', 'android:required': 'true' },
  // The location permission that Android 11 needs for a scan would otherwise imply this feature.
  { 'android:name': 'android.hardware.location', 'android:required': 'false' },
];

/** Declares to app stores that the app requires a tablet with Bluetooth Low Energy. */
module.exports = function withAndroidDeviceRequirements(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['supports-screens'] = [{ $: TABLET_SCREENS }];
    manifest['uses-feature'] = FEATURES.map((attributes) => ({ $: attributes }));
    return modConfig;
  });
};
