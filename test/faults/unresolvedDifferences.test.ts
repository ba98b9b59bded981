import * as fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';

import { runSequence, sequenceArbitrary } from './sessionSequence';

/** Compares the settings before and after each outage, and collects the writes before a choice. */
function createConflictMonitor() {
  const violations = [];
  let settingsBeforeOutage = null;
  let isUnresolved = false;

  return {
    violations,

    onStart(app) {
      app.stores.sessionStore.subscribe(({ connection }, previous) => {
        const { confirmedSettings } = app.stores.settingsStore.getState();
        if (connection === 'lost') {
          settingsBeforeOutage = previous.conflict?.sessionSettings ?? confirmedSettings;
        } else if (previous.connection === 'lost') {
          isUnresolved = !isDeepStrictEqual(confirmedSettings, settingsBeforeOutage);
        }
      });
    },

    onEvent({ kind }) {
      if (kind === 'keepAmplifier' || kind === 'restore') isUnresolved = false;
    },

    onCommand(command, app) {
      const isWrite = command.op === 'set' || command.op === 'reset';
      if (isWrite && (isUnresolved || app.getSession().connection === 'lost')) {
        violations.push(command);
      }
    },
  };
}

test('nothing is written while the differences after a reconnect are unresolved', async () => {
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      const monitor = createConflictMonitor();

      await runSequence(sequence, monitor);

      expect(monitor.violations).toEqual([]);
    }),
  );
});
