import { writePreset } from '@/store/presets/presetStorage';

import { SA_800 } from '../module/amplifierProfiles';
import type { Conditions } from '../services/conditions';
import type { FakeEnvironment } from '../services/environment';
import { createSamplePreset, SAMPLE_PRESETS } from '../services/samplePresets';

/** Sets `condition` to `value` while it is on, and to its default while it is off. */
export interface ConditionSwitch {
  label: string;
  condition: keyof Conditions;
  value: Conditions[keyof Conditions];
}

export const CONDITION_SWITCHES: Record<string, ConditionSwitch[]> = {
  Bluetooth: [
    { label: 'Bluetooth off', condition: 'adapterState', value: 'off' },
    { label: 'Bluetooth unsupported', condition: 'adapterState', value: 'unsupported' },
    { label: 'Permission denied', condition: 'permission', value: 'denied' },
    { label: 'Permission blocked', condition: 'permission', value: 'blocked' },
    { label: 'Location off', condition: 'isLocationOff', value: true },
    { label: 'No modules in range', condition: 'isOutOfRange', value: true },
    { label: 'Scan fails', condition: 'failsScan', value: true },
    { label: 'Connect fails', condition: 'failsConnect', value: true },
  ],
  Module: [
    { label: 'Writes unanswered', condition: 'ignoresWrites', value: true },
    { label: 'Write replies lost', condition: 'dropsWriteReplies', value: true },
    { label: 'Reads unanswered', condition: 'ignoresReads', value: true },
    { label: 'Amplifier offline', condition: 'isAmpOffline', value: true },
    { label: 'Newer protocol', condition: 'hasNewerProtocol', value: true },
    { label: 'Invalid settings', condition: 'reportsInvalidSettings', value: true },
    { label: 'Bad checksum', condition: 'failsChecksum', value: true },
    { label: 'Boots old firmware', condition: 'bootsOldFirmware', value: true },
  ],
  Tablet: [
    { label: 'Phone', condition: 'isPhone', value: true },
    { label: 'Battery at 20%', condition: 'batteryLevel', value: 0.2 },
    { label: 'Battery unknown', condition: 'batteryLevel', value: null },
    { label: 'Storage full', condition: 'failsStorageWrites', value: true },
    { label: 'Storage unreadable', condition: 'failsStorageReads', value: true },
    { label: 'Storage slow', condition: 'hasSlowStorage', value: true },
    { label: 'No firmware bundled', condition: 'hasNoImages', value: true },
    { label: 'Damaged firmware', condition: 'hasDamagedImages', value: true },
    { label: 'About crashes', condition: 'failsAppVersion', value: true },
  ],
};

export function createPanelActions({ modules, services }: FakeEnvironment, restartApp: () => void) {
  function lowerVolumeByRemote() {
    for (const amplifier of modules.map((fakeModule) => fakeModule.getAmplifier())) {
      const { masterVolume = 0 } = amplifier.getSettings();
      amplifier.changeSettings({ masterVolume: Math.max(0, masterVolume - 12) });
    }
  }

  function moveModules() {
    for (const { getAmplifier, moveToAmplifier, profile } of modules) {
      moveToAmplifier(getAmplifier().profile === SA_800 ? profile.amplifier : SA_800);
    }
  }

  async function addSamplePresets() {
    for (const sample of SAMPLE_PRESETS) {
      await writePreset(services.storage, createSamplePreset(sample));
    }
    restartApp();
  }

  async function addUnreadablePresets() {
    await services.storage.setItem('faceplate.preset.sample-corrupt', '{"schemaVersion":1,"pre');
    await services.storage.setItem('faceplate.preset.sample-newer', '{"schemaVersion":99}');
    restartApp();
  }

  return [
    {
      label: 'Drop the link',
      onPress: () => modules.forEach((fakeModule) => fakeModule.dropLink()),
    },
    { label: 'Remote: volume down', onPress: lowerVolumeByRemote },
    { label: 'Move to another amplifier', onPress: moveModules },
    { label: 'Add sample presets', onPress: () => void addSamplePresets() },
    { label: 'Add unreadable presets', onPress: () => void addUnreadablePresets() },
    { label: 'Restart the app', onPress: restartApp },
  ];
}
