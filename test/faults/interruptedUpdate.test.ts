import * as fc from 'fast-check';

import { getInstalledVersion } from '@/domain/firmware';
import { startConnectedModel } from '@test/helpers/model';
import { advanceUntilSettled } from '@test/helpers/time';

import { faultBurstsArbitrary, injectFaultBursts } from './faultBursts';

const VERSIONS = {
  module: { old: '2.3.1', new: '2.4.0' },
  gateway: { old: '1.8.0', new: '1.10.0' },
};

const INTERRUPTIONS = {
  cancel: (app) => app.actions.firmware.cancelUpdate(),
  dropLink: (app) => app.fakeModule.dropLink(),
  leaveRange: (app) => app.setConditions({ isOutOfRange: true }),
  corruptImage: (app) => app.setConditions({ failsChecksum: true }),
  bootOldFirmware: (app) => app.setConditions({ bootsOldFirmware: true }),
};

const updateArbitrary = fc.record({
  moduleName: fc.constantFrom('PM-1 4F2A', 'PM-1 91C7', 'PM-1 0B3E'),
  target: fc.constantFrom('module', 'gateway'),
  imageSizeBytes: fc.integer({ min: 1, max: 12_000 }),
  faultBursts: faultBurstsArbitrary,
  interruptions: fc.array(
    fc.record({
      kind: fc.constantFrom(...Object.keys(INTERRUPTIONS)),
      delayMs: fc.oneof(fc.nat(500), fc.nat(15_000)),
    }),
    { maxLength: 2 },
  ),
});

async function runInterruptedUpdate({ target, faultBursts, interruptions, ...options }) {
  const app = await startConnectedModel(options);
  const recoverFromFaults = injectFaultBursts(app, faultBursts);
  const timers = interruptions.map(({ kind, delayMs }) =>
    setTimeout(INTERRUPTIONS[kind], delayMs, app),
  );

  await advanceUntilSettled(app.actions.firmware.startUpdate(target));

  timers.forEach(clearTimeout);
  app.setConditions({ isOutOfRange: false });
  await recoverFromFaults();
  jest.clearAllTimers();
  return app;
}

test('an interrupted update leaves the old or the new version, and the app reports which', async () => {
  await fc.assert(
    fc.asyncProperty(updateArbitrary, async (update) => {
      const app = await runInterruptedUpdate(update);

      const { target } = update;
      const expectedVersion =
        VERSIONS[target][app.getUpdate().status === 'succeeded' ? 'new' : 'old'];
      expect(app.fakeModule.getFirmwareVersion(target)).toBe(expectedVersion);
      expect(getInstalledVersion(app.getSession().amplifier, target)).toBe(expectedVersion);
      expect(app.getSession().connection).toBe('ready');
    }),
  );
});
