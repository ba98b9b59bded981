import { FACTORY_SA_250 } from '@dev/module/amplifierProfiles';
import { startConnectedModel } from '@test/helpers/model';
import { TUNED_SETTINGS } from '@test/helpers/properties';
import { advanceTime, advanceUntilSettled } from '@test/helpers/time';

let app;

beforeEach(async () => {
  app = await startConnectedModel({
    presets: [{ name: 'Den', changes: { masterVolume: 20, eqMode: 'flat' } }],
  });
});

function undoStep() {
  return advanceUntilSettled(app.actions.history.undoStep());
}

test('a whole drag is one step, even if undo is pressed before its reply', async () => {
  for (const value of [35, 40, 45]) {
    await advanceTime(100);
    app.actions.edits.dragSetting('masterVolume', value);
  }

  await undoStep();

  expect(app.getAmplifierSettings().masterVolume).toBe(32);
});

test('undo leaves a change by the remote as it is', async () => {
  await app.commitSetting('leftLevel', 50);
  app.changeByRemote({ masterVolume: 10 });
  await advanceTime(1500);

  await undoStep();

  expect(app.getAmplifierSettings()).toMatchObject({ leftLevel: 82, masterVolume: 10 });
});

test('undo does not raise a volume that the remote has lowered since', async () => {
  await app.commitSetting('masterVolume', 33);
  app.changeByRemote({ masterVolume: 5 });
  await advanceTime(1500);

  await undoStep();

  expect(app.getAmplifierSettings().masterVolume).toBe(5);
});

test('the old User curve can be restored after a switch whose replies were lost', async () => {
  await app.commitSetting('eqMode', 'factory2');
  app.setConditions({ dropsWriteReplies: true });
  await app.commitSetting('userEq.4', 3);
  app.setConditions({ dropsWriteReplies: false });
  await advanceTime(1500);

  await undoStep();

  expect(app.getAmplifierSettings()).toEqual({ ...TUNED_SETTINGS, eqMode: 'factory2' });
});

test('an interrupted Apply and its retry are one step', async () => {
  app.injectFault('disconnectAfterCommand', { key: 'masterVolume' }, 1);
  app.actions.apply.applyPreset(app.findPreset('Den'));
  await advanceTime(7000);
  app.actions.conflict.keepAmplifierSettings();
  await advanceUntilSettled(app.actions.apply.applyPreset(app.findPreset('Den')));

  await undoStep();

  expect(app.getAmplifierSettings()).toEqual(TUNED_SETTINGS);
});

test('redo does not raise the volume to a value that an interrupted Apply never reached', async () => {
  await app.commitSetting('masterVolume', 5);
  app.injectFault('disconnectAfterCommand', { key: 'eqMode' }, 1);
  app.actions.apply.applyPreset(app.findPreset('Den'));
  await advanceTime(7000);
  app.actions.conflict.keepAmplifierSettings();
  await undoStep();

  await advanceUntilSettled(app.actions.history.redoStep());

  expect(app.getAmplifierSettings()).toMatchObject({ eqMode: 'flat', masterVolume: 5 });
});

test('one step restores the factory mode and the old User curve', async () => {
  await app.commitSetting('eqMode', 'factory2');
  await app.commitSetting('userEq.4', 3);

  await undoStep();

  expect(app.getAmplifierSettings()).toEqual({ ...TUNED_SETTINGS, eqMode: 'factory2' });
});

test('one step reverts an applied preset and its activation', async () => {
  await advanceUntilSettled(app.actions.apply.applyPreset(app.findPreset('Den')));

  await undoStep();

  expect(app.getAmplifierSettings()).toEqual(TUNED_SETTINGS);
  expect(app.getSession().activePresetId).toBeNull();
});

test('two quick presses revert two steps', async () => {
  await app.commitSetting('masterVolume', 20);
  await app.commitSetting('leftLevel', 50);

  app.actions.history.undoStep();
  await undoStep();

  expect(app.getAmplifierSettings()).toEqual(TUNED_SETTINGS);
});

test('a new edit discards the redo steps', async () => {
  await app.commitSetting('masterVolume', 20);
  await undoStep();

  await app.commitSetting('leftLevel', 50);

  expect(app.getHistory().redoSteps).toEqual([]);
});

test('a step that could not be written stays available', async () => {
  await app.commitSetting('masterVolume', 20);
  app.setConditions({ ignoresWrites: true });

  await undoStep();

  expect(app.getHistory().undoSteps).toHaveLength(1);
});

test('a step that would break the subsonic rule is skipped', async () => {
  await app.commitSetting('sub.subsonicHz', 40);
  await app.commitSetting('sub.subsonicHz', 20);
  app.changeByRemote({ 'sub.crossoverHz': 45 });
  await advanceTime(1500);

  await undoStep();

  expect(app.toastMessages).toEqual([
    'Subsonic stays as it is, because the amplifier has changed since.',
  ]);
});

test('the history holds 100 steps', async () => {
  for (let crossoverHz = 90; crossoverHz <= 200; crossoverHz += 1) {
    await app.commitSetting('sub.crossoverHz', crossoverHz);
  }

  expect(app.getHistory().undoSteps).toHaveLength(100);
});

test.each([
  ['a factory reset', 0, () => app.actions.reset.resetAmplifier()],
  ['a move to another amplifier', 0, () => app.fakeModule.moveToAmplifier(FACTORY_SA_250)],
  ['a reconnect', 1, () => app.fakeModule.dropLink()],
  [
    'choosing the same module again',
    1,
    () => app.actions.connection.connectModule(app.fakeModule.profile),
  ],
])('after %s, %d steps remain', async (_description, expectedCount, runEvent) => {
  await app.commitSetting('masterVolume', 20);

  runEvent();
  await advanceTime(7000);

  expect(app.getHistory().undoSteps).toHaveLength(expectedCount);
});
