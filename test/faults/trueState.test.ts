import * as fc from 'fast-check';

import { runSequence, sequenceArbitrary } from './sessionSequence';

test('once faults stop and the link is idle, the displayed settings equal the amplifier’s', async () => {
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      const app = await runSequence(sequence);

      expect(app.getSession()).toMatchObject({ connection: 'ready', isBusy: false });
      expect(app.getDisplayedSettings()).toEqual(app.getAmplifierSettings());
    }),
  );
});
