import * as fc from 'fast-check';

import { isValidSettingValue } from '@/domain/settings/validation';
import { TUNED_SA_250 } from '@dev/module/amplifierProfiles';

import { runSequence, sequenceArbitrary } from './sessionSequence';

/** A limit that every write of the master volume exceeds. */
const NO_VOLUME = -1;

function getRequestedVolume({ kind, argument }, app) {
  if (kind === 'change' || kind === 'drag') {
    return argument.key === 'masterVolume' ? Math.max(0, Math.round(argument.value)) : NO_VOLUME;
  }
  if (kind === 'apply' && !argument.shouldKeepVolume) {
    return app.findPreset(argument.name).settings.masterVolume;
  }
  if (kind === 'restore') {
    return app.getSession().conflict?.sessionSettings.masterVolume ?? NO_VOLUME;
  }
  return NO_VOLUME;
}

/**
 * Tracks the highest master volume that the user's outstanding requests allow. A request expires
 * once the app is idle, so a late retry or a write after a reconnect exceeds the limit.
 */
function createVolumeMonitor() {
  const violations = [];
  let requestedVolume = NO_VOLUME;
  let lastVolumeWrite = null;
  let highestDisplayedVolume = 0;
  let allowsDisplayedVolumes = false;

  return {
    violations,

    onStart(app) {
      function trackDisplayedVolume() {
        const { confirmedSettings } = app.stores.settingsStore.getState();
        highestDisplayedVolume = Math.max(highestDisplayedVolume, confirmedSettings.masterVolume);
      }
      trackDisplayedVolume();
      app.stores.settingsStore.subscribe(trackDisplayedVolume);
    },

    onEvent(event, app) {
      const { pendingValues } = app.stores.settingsStore.getState();
      if (!app.getSession().isBusy && !('masterVolume' in pendingValues)) {
        requestedVolume = NO_VOLUME;
        allowsDisplayedVolumes = false;
      }
      requestedVolume = Math.max(requestedVolume, getRequestedVolume(event, app));
      // Undo and redo request a volume that was displayed earlier.
      if (event.kind === 'undo' || event.kind === 'redo') allowsDisplayedVolumes = true;
    },

    onCommand(command) {
      const { op, key, value, seq } = command;
      // A new connection starts with seq 1.
      if (key === 'identity') lastVolumeWrite = null;
      if (op !== 'set') return;
      if (!isValidSettingValue(key, value, TUNED_SA_250.inputs)) violations.push(command);
      if (key !== 'masterVolume') return;

      const historyLimit = allowsDisplayedVolumes ? highestDisplayedVolume : NO_VOLUME;
      const isSupersededRetry = seq < lastVolumeWrite?.seq;
      const limit = isSupersededRetry
        ? lastVolumeWrite.value
        : Math.max(requestedVolume, historyLimit);
      if (value > limit) violations.push(command);
      lastVolumeWrite = command;
    },
  };
}

test('no write is out of range, or sets the master volume above what the user requested', async () => {
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      const monitor = createVolumeMonitor();

      await runSequence(sequence, monitor);

      expect(monitor.violations).toEqual([]);
    }),
  );
});
