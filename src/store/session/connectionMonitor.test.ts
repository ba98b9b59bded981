import { startConnectedModel } from '@test/helpers/model';
import { advanceTime } from '@test/helpers/time';

let app;

beforeEach(async () => {
  app = await startConnectedModel();
});

test('a change by the remote is displayed and marks the session dirty', async () => {
  app.changeByRemote({ masterVolume: 10 });
  await advanceTime(1100);

  expect(app.getDisplayedSettings().masterVolume).toBe(10);
  expect(app.getSession().dirty).toBe(true);
});

test('a poll without a difference notifies no subscriber', async () => {
  const listener = jest.fn();
  Object.values(app.stores).forEach((store) => store.subscribe(listener));

  await advanceTime(5000);

  expect(listener).not.toHaveBeenCalled();
});

test('the app does not poll in the background', async () => {
  const commandCount = app.fakeModule.commandLog.length;

  app.setConditions({ isForeground: false });
  await advanceTime(10_000);

  expect(app.fakeModule.commandLog).toHaveLength(commandCount);
});

test.each([
  ['out of range', 250],
  ['missing', undefined],
])('a poll in which a value is %s changes no control', async (_description, masterVolume) => {
  app.changeByRemote({ masterVolume });
  await advanceTime(1500);

  expect(app.getDisplayedSettings().masterVolume).toBe(32);
});

test.each([
  [2, 'ready'],
  [3, 'lost'],
])('after %d failed polls in a row the connection is %s', async (pollCount, expectedState) => {
  app.injectFault('dropCommand', { op: 'get' }, pollCount * 3);

  await advanceTime(12_500);

  expect(app.getSession().connection).toBe(expectedState);
});

test('an offline amplifier makes the connection lost at the first reply', async () => {
  app.setConditions({ isAmpOffline: true });

  await app.commitSetting('masterVolume', 20);

  expect(app.getSession().connection).toBe('lost');
});

test('returning to the foreground reads the settings at once', async () => {
  app.setConditions({ isForeground: false });
  app.changeByRemote({ masterVolume: 10 });

  app.setConditions({ isForeground: true });
  await advanceTime(100);

  expect(app.getDisplayedSettings().masterVolume).toBe(10);
});
