import { startConnectedModel } from '@test/helpers/model';
import { advanceTime } from '@test/helpers/time';

let app;

beforeEach(async () => {
  app = await startConnectedModel();
});

async function dragThroughValues(key, values, intervalMs) {
  for (const value of values) {
    app.actions.edits.dragSetting(key, value);
    await advanceTime(intervalMs);
  }
}

test('a drag sends the latest value once per 50 ms', async () => {
  await dragThroughValues('masterVolume', [33, 34, 35, 36, 37, 38, 39], 15);
  await advanceTime(100);

  expect(app.listWrites().map(([, value]) => value)).toEqual([33, 36, 39]);
});

test('the value at release waits for neither the throttle nor an earlier reply', async () => {
  app.setConditions({ dropsWriteReplies: true });
  await dragThroughValues('masterVolume', [33, 40], 1);

  app.actions.edits.endDrag('masterVolume');
  await advanceTime(30);

  expect(app.getAmplifierSettings().masterVolume).toBe(40);
});

test('a superseded value is not retried', async () => {
  app.injectFault('dropCommand', { value: 90 });

  await dragThroughValues('masterVolume', [90, 20], 60);
  await advanceTime(5000);

  expect(app.listWrites().map(([, value]) => value)).toEqual([90, 20]);
});

test('a value is clamped before it is sent', async () => {
  await app.commitSetting('limiterPct', 20);

  expect(app.listWrites()).toEqual([['limiterPct', 50]]);
});

test('a re-read does not move a control that is being dragged', async () => {
  await dragThroughValues('masterVolume', [40], 100);

  app.changeByRemote({ masterVolume: 10 });
  await advanceTime(3000);

  expect(app.getDisplayedSettings().masterVolume).toBe(40);
});

test('an unanswered drag reverts to its last confirmed value with one toast', async () => {
  await dragThroughValues('masterVolume', [35], 100);
  app.setConditions({ ignoresWrites: true });

  await dragThroughValues('masterVolume', [40, 45, 50], 100);
  app.actions.edits.endDrag('masterVolume');
  await advanceTime(5000);

  expect(app.toastMessages).toEqual(['The amplifier didn’t answer. Master volume is back at 35.']);
});

test('a value that the amplifier rejects reverts with a toast', async () => {
  app.changeByRemote({ 'sub.crossoverHz': 40 });

  await app.commitSetting('sub.subsonicHz', 35);

  expect(app.toastMessages).toEqual([
    'The amplifier didn’t accept that. Subsonic is back at 25 Hz.',
  ]);
});

test('a write that was applied without a reply is displayed after the next poll', async () => {
  app.setConditions({ dropsWriteReplies: true });

  await app.commitSetting('masterVolume', 20);
  await advanceTime(1500);

  expect(app.getDisplayedSettings().masterVolume).toBe(20);
});

describe('moving a band in a factory mode', () => {
  beforeEach(() => app.commitSetting('eqMode', 'factory2'));

  test('writes eqMode only after a retried band is confirmed', async () => {
    app.injectFault('dropCommand', { key: 'userEq.0' }, 1);

    await app.commitSetting('userEq.4', 3);

    expect(app.listWrites().slice(-2)).toEqual([
      ['userEq.0', -3],
      ['eqMode', 'user'],
    ]);
  });

  test('stays in that mode, with one toast, if a band cannot be written', async () => {
    app.injectFault('dropCommand', { key: 'userEq.0' });

    await app.commitSetting('userEq.4', 3);

    expect(app.getAmplifierSettings().eqMode).toBe('factory2');
    expect(app.toastMessages).toEqual([
      'The amplifier didn’t answer. Equalizer is back at Factory 2.',
    ]);
  });
});
