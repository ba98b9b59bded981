import { startConnectedModel } from '@test/helpers/model';
import { advanceTime, advanceUntilSettled } from '@test/helpers/time';

const PRESET = { name: 'Den', changes: { leftLevel: 50, eqMode: 'flat', masterVolume: 60 } };
let app;

beforeEach(async () => {
  app = await startConnectedModel({ presets: [PRESET] });
});

async function reconnectWithDifference() {
  app.fakeModule.dropLink();
  app.changeByRemote({ masterVolume: 10 });
  await advanceTime(6000);
}

test('reconnects are attempted every 5 seconds for one minute', async () => {
  const { bluetooth } = app.services;
  const { connectDevice } = bluetooth;
  const lostAtMs = Date.now();
  const attemptSeconds = [];
  bluetooth.connectDevice = (options) => {
    attemptSeconds.push((Date.now() - lostAtMs) / 1000);
    return connectDevice(options);
  };

  app.setConditions({ isOutOfRange: true });
  await advanceTime(120_000);

  expect(attemptSeconds).toEqual([5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60]);
});

test('returning to the foreground restarts the attempts', async () => {
  app.setConditions({ isOutOfRange: true, isForeground: false });
  await advanceTime(120_000);

  app.setConditions({ isOutOfRange: false, isForeground: true });
  await advanceTime(1000);

  expect(app.getSession().connection).toBe('ready');
});

test('a value that was unsent when the link dropped is never written', async () => {
  app.actions.edits.dragSetting('masterVolume', 90);

  app.fakeModule.dropLink();
  await advanceTime(10_000);
  app.actions.edits.endDrag('masterVolume');
  await advanceTime(1000);

  expect(app.listWrites()).toEqual([]);
});

describe.each(['disconnectBeforeCommand', 'disconnectAfterCommand'])('with %s', (fault) => {
  test.each([
    ['a drag', 'masterVolume', () => app.actions.edits.dragSetting('masterVolume', 45)],
    ['an Apply', 'eqMode', () => app.actions.apply.applyPreset(app.findPreset('Den'))],
    ['a comparison', 'eqMode', () => app.actions.comparison.startComparison(app.findPreset('Den'))],
    ['a reset', 'amp', () => app.actions.reset.resetAmplifier()],
  ])(
    '%s ends with the amplifier’s settings displayed',
    async (_description, key, startOperation) => {
      app.injectFault(fault, { key }, 1);

      startOperation();
      await advanceTime(7000);

      expect(app.getDisplayedSettings()).toEqual(app.getAmplifierSettings());
      expect(app.getSession()).toMatchObject({
        connection: 'ready',
        isBusy: false,
        activePresetId: null,
      });
    },
  );
});

test('the user’s settings survive a second outage while the differences are unresolved', async () => {
  await reconnectWithDifference();
  await reconnectWithDifference();

  await advanceUntilSettled(app.actions.conflict.restoreSessionSettings());

  expect(app.getAmplifierSettings().masterVolume).toBe(32);
});

test('the differences cannot be resolved while the link is lost', async () => {
  await reconnectWithDifference();
  app.fakeModule.dropLink();

  app.actions.conflict.keepAmplifierSettings();

  expect(app.getSession().conflict).not.toBeNull();
});

test('the differences are offered again after a failed restore', async () => {
  await reconnectWithDifference();
  app.setConditions({ ignoresWrites: true });

  await advanceUntilSettled(app.actions.conflict.restoreSessionSettings());

  expect(app.getSession().conflict).toMatchObject({
    isRestoring: false,
    sessionSettings: { masterVolume: 32 },
  });
});

test('a cancelled attempt does not disturb the attempt after it', async () => {
  app.actions.connection.connectModule(app.modules[1].profile);
  await advanceTime(610);

  await app.connectModule(app.modules[2].profile);

  expect(app.getSession()).toMatchObject({
    connection: 'ready',
    amplifier: { ampModel: 'SA-100' },
  });
});

test('a reconnect does not accept settings that lack a known key', async () => {
  app.fakeModule.dropLink();

  app.changeByRemote({ masterVolume: undefined });
  await advanceTime(6000);

  expect(app.getSession().connection).toBe('lost');
});

test('a preset that was deleted between two sessions does not become active again', async () => {
  await advanceUntilSettled(app.actions.apply.applyPreset(app.findPreset('Den')));
  app.actions.connection.leaveSession();
  await app.actions.presets.deletePreset(app.findPreset('Den'));

  await app.connectModule();

  expect(app.getSession().activePresetId).toBeNull();
});

test('the session cannot be left once an update has started', async () => {
  app.actions.firmware.startUpdate('module');
  await advanceTime(0);

  app.actions.connection.leaveSession();

  expect(app.getSession().connection).toBe('updating');
});
