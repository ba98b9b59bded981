import configPlugins from 'expo/config-plugins.js';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { reportCheck } from './reportCheck.mjs';

const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_ADMIN',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN',
];

/** Returns the attributes of each permission by name. A later manifest overrides an earlier one. */
function mergePermissions(manifests) {
  const elements = manifests.flatMap((manifest) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const permissions = new Map();
  for (const { $: attributes } of elements) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.set(attributes['android:name'], attributes);
  }
  return permissions;
}

function checkPermissions({ mainManifest, debugManifest, releaseManifest }) {
  const permissions = mergePermissions([mainManifest, releaseManifest]);
  reportCheck(
    'Android release declares only the permissions for Bluetooth',
    [...permissions.keys()].sort(),
    RELEASE_PERMISSIONS,
  );
  reportCheck(
    'Android debug keeps INTERNET',
    mergePermissions([mainManifest, debugManifest]).has('android.permission.INTERNET'),
    true,
  );
  reportCheck(
    'Android scans are never used for location',
    permissions.get('android.permission.BLUETOOTH_SCAN')?.['android:usesPermissionFlags'],
    'neverForLocation',
  );
  for (const name of ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']) {
    reportCheck(
      `Android declares ${name} only up to API level 30`,
      permissions.get(`android.permission.${name}`)?.['android:maxSdkVersion'],
      '30',
    );
  }
}

function checkBackup(manifest, extractionRules) {
  const attributes = manifest.application[0].$;
  reportCheck('Android backup is disabled', attributes['android:allowBackup'], 'false');
  reportCheck(
    'Android applies the data extraction rules',
    attributes['android:dataExtractionRules'],
    '@xml/data_extraction_rules',
  );
  for (const mode of ['cloud-backup', 'device-transfer']) {
    reportCheck(
      `Android ${mode} excludes every storage domain`,
      extractionRules[mode]?.[0].exclude.map(({ $ }) => $.domain),
      ['root', 'file', 'database', 'sharedpref', 'external'],
    );
  }
}

function checkDeviceRequirements(manifest) {
  reportCheck(
    'Android supports only tablet screens',
    { ...manifest['supports-screens']?.[0].$ },
    {
      'android:smallScreens': 'false',
      'android:normalScreens': 'false',
      'android:largeScreens': 'true',
      'android:xlargeScreens': 'true',
      'android:requiresSmallestWidthDp': '600',
    },
  );
  reportCheck(
    'Android requires Bluetooth Low Energy',
    manifest['uses-feature']
      ?.filter(({ $ }) => $['android:required'] === 'true')
      .map(({ $ }) => $['android:name']),
    ['android.hardware.bluetooth_le'],
  );
}

function checkAppearance(manifest, styles) {
  const activityAttributes = manifest.application[0].activity[0].$;
  reportCheck(
    'Android allows both orientations',
    activityAttributes['android:screenOrientation'],
    'unspecified',
  );
  reportCheck(
    'Android follows the system appearance',
    styles.find(({ $ }) => $.name === 'AppTheme').$.parent,
    'Theme.AppCompat.DayNight.NoActionBar',
  );
  reportCheck(
    'Android delivers an appearance change without a restart',
    activityAttributes['android:configChanges'].includes('uiMode'),
    true,
  );
}

export async function checkAndroidProject(androidDirectory, fontFileNames) {
  const sourceDirectory = path.join(androidDirectory, 'app/src');

  /** Returns the root element, or an empty object if the file does not exist. */
  async function readXmlRoot(relativePath) {
    const xml = await configPlugins.XML.readXMLAsync({
      path: path.join(sourceDirectory, relativePath),
    });
    return xml ? Object.values(xml)[0] : {};
  }

  const mainManifest = await readXmlRoot('main/AndroidManifest.xml');
  checkPermissions({
    mainManifest,
    debugManifest: await readXmlRoot('debug/AndroidManifest.xml'),
    releaseManifest: await readXmlRoot('release/AndroidManifest.xml'),
  });
  checkBackup(mainManifest, await readXmlRoot('main/res/xml/data_extraction_rules.xml'));
  checkDeviceRequirements(mainManifest);
  checkAppearance(mainManifest, (await readXmlRoot('main/res/values/styles.xml')).style);

  const embeddedFontNames = await readdir(path.join(sourceDirectory, 'main/assets/fonts'));
  reportCheck('Android embeds every font', embeddedFontNames.sort(), fontFileNames);
}
