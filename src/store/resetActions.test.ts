import { startConnectedModel } from '@test/helpers/model';
import { advanceUntilSettled } from '@test/helpers/time';

test.each([
  ['dropReply', 'reset', { activePresetId: null, connection: 'ready' }],
  ['disconnectAfterCommand', 'reset', { activePresetId: null, connection: 'lost' }],
  ['dropCommand', 'reset', { activePresetId: 'sample-Den', connection: 'ready' }],
  ['dropCommand', 'get', { activePresetId: null, connection: 'lost' }],
])('a factory reset with %s for each %s ends in %j', async (fault, op, expectedSession) => {
  const app = await startConnectedModel({ presets: [{ name: 'Den' }] });
  await advanceUntilSettled(app.actions.apply.applyPreset(app.findPreset('Den')));
  app.injectFault(fault, { op });

  await advanceUntilSettled(app.actions.reset.resetAmplifier());

  expect(app.getSession()).toMatchObject(expectedSession);
});
