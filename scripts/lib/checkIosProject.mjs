import plist from '@expo/plist';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { reportCheck } from './reportCheck.mjs';

function checkInfoPlist(infoPlist, fontFileNames) {
  reportCheck(
    "iOS shows the app's own Bluetooth permission text",
    infoPlist.NSBluetoothAlwaysUsageDescription?.startsWith('Faceplate uses Bluetooth'),
    true,
  );
  reportCheck(
    'iOS declares only the Bluetooth and local network permissions',
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription'],
  );
  reportCheck('iOS declares no background mode', infoPlist.UIBackgroundModes, undefined);
  reportCheck(
    'iOS excludes stored data from backups',
    infoPlist.RCTAsyncStorageExcludeFromBackup ?? true,
    true,
  );
  reportCheck('iOS allows both orientations', infoPlist['UISupportedInterfaceOrientations~ipad'], [
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
  reportCheck(
    'iOS adopts the scene life cycle, which the iOS 27 SDK requires at launch',
    'UIApplicationSceneManifest' in infoPlist,
    true,
  );
  reportCheck('iOS follows the system appearance', infoPlist.UIUserInterfaceStyle, 'Automatic');
  reportCheck('iOS embeds every font', infoPlist.UIAppFonts?.toSorted(), fontFileNames);
}

function checkXcodeProject(projectText) {
  reportCheck(
    'iOS targets only iPads',
    [...new Set(projectText.match(/TARGETED_DEVICE_FAMILY = [^;]+/g))],
    ['TARGETED_DEVICE_FAMILY = "2"'],
  );
  reportCheck(
    'iOS release removes the local network permission of the development launcher',
    projectText.includes('Strip Local Network Keys for Release'),
    true,
  );
}

export async function checkIosProject(iosDirectory, fontFileNames) {
  const readText = (relativePath) => readFile(path.join(iosDirectory, relativePath), 'utf8');

  checkInfoPlist(plist.default.parse(await readText('Faceplate/Info.plist')), fontFileNames);
  checkXcodeProject(await readText('Faceplate.xcodeproj/project.pbxproj'));
}
