const { withAndroidXmlFile } = require('./withAndroidXmlFile');

const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/**
 * Removes permissions from the release build only. `android.blockedPermissions` would also remove
 * them from the debug build, which then could not reach the development server.
 */
module.exports = function withAndroidReleasePermissions(config) {
  return withAndroidXmlFile(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': DEBUG_ONLY_PERMISSIONS.map((permission) => ({
        $: { 'android:name': permission, 'tools:node': 'remove' },
      })),
    },
  });
};
