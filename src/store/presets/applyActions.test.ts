import { startConnectedModel } from '@test/helpers/model';
import { advanceUntilSettled } from '@test/helpers/time';

let app;

beforeEach(async () => {
  app = await startConnectedModel({
    presets: [{ name: 'Den', changes: { masterVolume: 60, eqMode: 'flat', limiterPct: 70 } }],
  });
});

function applyPreset() {
  return advanceUntilSettled(app.actions.apply.applyPreset(app.findPreset('Den')));
}

test('only the differing keys are written, followed by one re-read', async () => {
  app.fakeModule.commandLog.length = 0;

  await applyPreset();

  expect(app.fakeModule.commandLog.map(({ key }) => key)).toEqual([
    'limiterPct',
    'eqMode',
    'masterVolume',
    'settings',
  ]);
});

test('the volume does not rise if the limiter could not be lowered', async () => {
  app.injectFault('dropCommand', { key: 'limiterPct' });

  await applyPreset();

  expect(app.getAmplifierSettings().masterVolume).toBe(32);
});

test('the preset is not activated if the re-read differs', async () => {
  app.changeByRemote({ input: 'analog1' });

  await applyPreset();

  expect(app.getSession()).toMatchObject({ activePresetId: null, dirty: true });
});

test('the preset is not activated if the re-read fails', async () => {
  app.setConditions({ ignoresReads: true });

  await applyPreset();

  expect(app.getSession()).toMatchObject({ activePresetId: null, dirty: true });
});

test('controls take no input while the preset is applied', async () => {
  const result = applyPreset();

  app.actions.edits.changeSetting('leftLevel', 5);
  await result;

  expect(app.listWrites()).not.toContainEqual(['leftLevel', 5]);
});
