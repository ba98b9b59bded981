import { SA_100 } from '@dev/module/amplifierProfiles';
import { startConnectedModel } from '@test/helpers/model';
import { TUNED_SETTINGS } from '@test/helpers/properties';
import { advanceTime, advanceUntilSettled } from '@test/helpers/time';

const SIDE_A = { ...TUNED_SETTINGS, leftLevel: 50 };
let app;

beforeEach(async () => {
  app = await startConnectedModel({
    presets: [{ name: 'Den', changes: { masterVolume: 90, input: 'analog1', eqMode: 'flat' } }],
  });
  await app.commitSetting('leftLevel', 50);
  await advanceUntilSettled(app.actions.comparison.startComparison(app.findPreset('Den')));
});

function endComparison(side) {
  return advanceUntilSettled(app.actions.comparison.endComparison(side));
}

test('side B keeps the master volume and the input', () => {
  expect(app.getAmplifierSettings()).toEqual({ ...TUNED_SETTINGS, eqMode: 'flat' });
});

test('side A includes the unsaved edits', async () => {
  await endComparison('a');

  expect(app.getAmplifierSettings()).toEqual(SIDE_A);
});

test('of several quick taps, only the latest is written', async () => {
  app.fakeModule.commandLog.length = 0;

  ['a', 'b', 'a', 'b', 'a'].forEach(app.actions.comparison.selectSide);
  await advanceTime(500);

  expect(app.listWrites()).toEqual([
    ['leftLevel', 50],
    ['eqMode', 'user'],
  ]);
});

test.each([
  ['masterVolume', 20],
  ['rightLevel', 78],
])('setting %s to 20 leaves it at %d', async (key, expectedValue) => {
  await app.commitSetting(key, 20);

  expect(app.getAmplifierSettings()[key]).toBe(expectedValue);
});

test('side A survives a reconnect', async () => {
  app.fakeModule.dropLink();
  await advanceTime(6000);

  await endComparison('a');

  expect(app.getAmplifierSettings()).toEqual(SIDE_A);
});

test('keeping B activates the preset, as edited because the volume differs', async () => {
  await endComparison('b');

  expect(app.getSession()).toMatchObject({
    activePresetId: 'sample-Den',
    dirty: true,
    comparison: null,
  });
});

test('the comparison continues if side A could not be restored', async () => {
  app.setConditions({ ignoresWrites: true });

  await endComparison('a');

  expect(app.getSession().comparison).not.toBeNull();
});

test('unedited settings on side A are offered for saving when the module is moved', async () => {
  app = await startConnectedModel({ presets: [{ name: 'Den', changes: { eqMode: 'flat' } }] });
  await advanceUntilSettled(app.actions.comparison.startComparison(app.findPreset('Den')));

  app.fakeModule.moveToAmplifier(SA_100);
  await advanceTime(6000);

  expect(app.getSession().amplifierChange).toMatchObject({
    hasUnsavedTuning: true,
    previousTuning: { settings: TUNED_SETTINGS },
  });
});

test('leaving a lost session says that the amplifier was left on side B', () => {
  app.fakeModule.dropLink();

  app.actions.connection.leaveSession();

  expect(app.toastMessages).toEqual([
    'The comparison was cut short. That amplifier was left on “Den”.',
  ]);
});
