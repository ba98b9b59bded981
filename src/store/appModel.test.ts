import { createTestEnvironment } from '@test/helpers/environment';
import { startTestModel } from '@test/helpers/model';
import { advanceTime } from '@test/helpers/time';

const CYCLE_COUNT = 200;

/** Wraps `object[methodName]`, which returns an unsubscribe function, to track its subscriptions. */
function trackSubscriptions(subscriptions, object, methodName) {
  const subscribe = object[methodName];
  object[methodName] = (...parameters) => {
    const subscription = { methodName };
    const unsubscribe = subscribe(...parameters);
    subscriptions.add(subscription);
    return () => {
      subscriptions.delete(subscription);
      unsubscribe();
    };
  };
}

/** Disconnects with a drag open, and in turn with a write unanswered or a reconnect running. */
async function runCycle(app, cycleIndex) {
  app.actions.scan.startScan();
  await advanceTime(500);
  app.actions.scan.stopScan();
  await app.connectModule();
  app.setConditions({ ignoresWrites: cycleIndex % 3 === 1 });
  app.actions.edits.changeSetting('leftLevel', cycleIndex % 100);
  app.actions.edits.dragSetting('masterVolume', cycleIndex % 100);
  await advanceTime(cycleIndex % 60);
  if (cycleIndex % 3 === 2) app.fakeModule.dropLink();
  app.actions.connection.disconnectModule();
  await advanceTime(0);
}

test.each([
  ['timer', () => jest.getTimerCount()],
  ['subscription', (_app, subscriptions) => subscriptions.size],
  ['pending command', (app) => app.link.getPendingCommandCount()],
  ['pending value', (app) => Object.keys(app.stores.settingsStore.getState().pendingValues).length],
])(
  'no %s remains after any of 200 cycles of connect, edit and disconnect',
  async (_name, countRemaining) => {
    const app = await startTestModel(createTestEnvironment());
    const subscriptions = new Set();
    trackSubscriptions(subscriptions, app.services.bluetooth, 'watchAdapterState');
    trackSubscriptions(subscriptions, app.services.bluetooth, 'startScan');
    trackSubscriptions(subscriptions, app.services.device, 'watchForeground');
    trackSubscriptions(subscriptions, app.link, 'onReply');
    trackSubscriptions(subscriptions, app.link, 'onLinkLost');

    let remainingCount = 0;
    for (let cycleIndex = 0; cycleIndex < CYCLE_COUNT; cycleIndex += 1) {
      await runCycle(app, cycleIndex);
      remainingCount += countRemaining(app, subscriptions);
    }

    expect(remainingCount).toBe(0);
  },
);
