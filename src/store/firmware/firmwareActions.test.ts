import { FACTORY_SA_250 } from '@dev/module/amplifierProfiles';
import { startConnectedModel } from '@test/helpers/model';
import { advanceTime, advanceUntil, advanceUntilSettled } from '@test/helpers/time';

const MIDDLE_CHUNK = { op: 'fw_chunk', key: '15360' };
let app;

beforeEach(async () => {
  app = await startConnectedModel();
});

function runUpdate(target = 'module') {
  return advanceUntilSettled(app.actions.firmware.startUpdate(target));
}

function recordStates(store, selectValue) {
  const values = [];
  store.subscribe((state) => values.push(selectValue(state)));
  return values;
}

test('the expected restart never makes the connection lost', async () => {
  const connectionStates = recordStates(app.stores.sessionStore, ({ connection }) => connection);

  await runUpdate();

  expect(new Set(connectionStates)).toEqual(new Set(['ready', 'updating']));
});

test('the only connection after the restart refreshes the cached services', async () => {
  const connectDevice = jest.spyOn(app.services.bluetooth, 'connectDevice');

  await runUpdate();

  expect(connectDevice.mock.calls).toMatchObject([[{ shouldRefreshServices: true }]]);
});

test.each(['transfer', 'verify', 'restart', 'reconnect'])(
  'the screen is kept awake in the %s step',
  async (step) => {
    app.actions.firmware.startUpdate('module');
    await advanceUntil(() => app.getUpdate()?.progress.step === step);

    expect(app.deviceEffects.isKeptAwake).toBe(true);
  },
);

test.each([{}, { failsChecksum: true }, { hasDamagedImages: true }])(
  'the screen can sleep after an update with %j',
  async (conditions) => {
    app.setConditions(conditions);

    await runUpdate();

    expect(app.deviceEffects.isKeptAwake).toBe(false);
  },
);

test('success is not reported while the old version runs', async () => {
  app.setConditions({ bootsOldFirmware: true });

  await runUpdate();

  expect(app.getUpdate()).toMatchObject({
    status: 'failed',
    step: 'reconnect',
    failure: 'versionUnchanged',
  });
});

test('success is reported although the reply to fw_end was lost', async () => {
  app.injectFault('dropReply', { op: 'fw_end' });

  await runUpdate();

  expect(app.getUpdate().status).toBe('succeeded');
});

test('leaving the range fails the transfer after a minute instead of hanging', async () => {
  app.actions.firmware.startUpdate('module');
  await advanceTime(300);

  app.setConditions({ isOutOfRange: true });
  await advanceTime(62_000);

  expect(app.getUpdate()).toMatchObject({
    status: 'failed',
    step: 'transfer',
    failure: 'moduleUnreachable',
  });
});

test('a dropped link resumes at the offset that the device holds', async () => {
  app.injectFault('disconnectAfterCommand', MIDDLE_CHUNK, 1);

  await runUpdate();

  expect(app.getUpdate().status).toBe('succeeded');
  expect(app.listCommands('fw_chunk')).toHaveLength(22);
});

test('a lost chunk resumes with a new fw_begin', async () => {
  app.injectFault('dropCommand', MIDDLE_CHUNK, 1);

  await runUpdate();

  expect(app.getUpdate().status).toBe('succeeded');
  expect(app.listCommands('fw_begin')).toHaveLength(2);
});

test('three resumes without progress fail the update', async () => {
  app.injectFault('dropCommand', MIDDLE_CHUNK);

  await runUpdate();

  expect(app.getUpdate().failure).toBe('transferFailed');
  expect(app.listCommands('fw_begin')).toHaveLength(4);
});

test('at most four chunks are unacknowledged', async () => {
  app.injectFault('dropReply', { op: 'fw_chunk' });

  app.actions.firmware.startUpdate('module');
  await advanceTime(900);

  expect(app.listCommands('fw_chunk').map(({ key }) => key)).toEqual(['0', '1536', '3072', '4608']);
});

test('a damaged image is refused before fw_begin', async () => {
  app.setConditions({ hasDamagedImages: true });

  await runUpdate();

  expect(app.getUpdate().failure).toBe('damagedImage');
  expect(app.listCommands('fw_begin')).toEqual([]);
});

test('the transfer does not continue on another amplifier', async () => {
  setTimeout(() => app.fakeModule.moveToAmplifier(FACTORY_SA_250), 300);

  await runUpdate('gateway');

  expect(app.getUpdate().failure).toBe('amplifierChanged');
});

test.each([
  ['transfer', 'cancelled'],
  ['verify', 'succeeded'],
])('cancelling in the %s step ends as %s', async (step, expectedStatus) => {
  const result = app.actions.firmware.startUpdate('module');
  await advanceUntil(() => app.getUpdate()?.progress.step === step);

  app.actions.firmware.cancelUpdate();
  await advanceUntilSettled(result);

  expect(app.getUpdate().status).toBe(expectedStatus);
});

test('only one target is updated at a time', async () => {
  app.actions.firmware.startUpdate('module');
  app.actions.firmware.startUpdate('gateway');
  await advanceTime(20_000);

  expect(app.listCommands('fw_begin').map(({ key }) => key)).toEqual(['module']);
});

test.each([
  [Math.fround(0.3), 1],
  [0.2999, 1],
  [Math.fround(0.29), 0],
  [null, 0],
])('a battery level of %d on Start begins %d transfers', async (batteryLevel, expectedCount) => {
  app.setConditions({ batteryLevel });

  await runUpdate();

  expect(app.listCommands('fw_begin')).toHaveLength(expectedCount);
});

test('a module that is moved during its restart still reports the new version', async () => {
  const result = app.actions.firmware.startUpdate('module');
  await advanceUntil(() => app.getUpdate()?.progress.step === 'reconnect');

  app.fakeModule.moveToAmplifier(FACTORY_SA_250);
  await advanceUntilSettled(result);

  expect(app.getUpdate().status).toBe('succeeded');
});

test('an image that never loads fails the update', async () => {
  app.services.firmware.loadImage = () => new Promise(() => {});

  await runUpdate();

  expect(app.getUpdate().failure).toBe('damagedImage');
});
