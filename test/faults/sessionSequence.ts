import * as fc from 'fast-check';

import { LINK_PROFILES } from '@dev/module/linkProfiles';
import { TUNED_MODULE } from '@dev/module/moduleProfiles';
import { startConnectedModel } from '@test/helpers/model';
import { createValueArbitrary, settingsArbitrary, TUNED_SETTINGS } from '@test/helpers/properties';
import { advanceTime } from '@test/helpers/time';

import { faultBurstsArbitrary, injectFaultBursts } from './faultBursts';

const DRAG_KEYS = ['masterVolume', 'sub.crossoverHz', 'sub.subsonicHz', 'userEq.4', 'userEq.7'];
const REMOTE_KEYS = ['masterVolume', 'input', 'eqMode'];

function createEntryArbitrary(keys) {
  return fc
    .constantFrom(...keys)
    .chain((key) => fc.record({ key: fc.constant(key), value: createValueArbitrary(key) }));
}

const presetNameArbitrary = fc.constantFrom('First', 'Second');
const sideArbitrary = fc.constantFrom('a', 'b');

/** Each kind of event: its relative frequency, its random argument, and its effect. */
const EVENT_KINDS = {
  change: {
    weight: 4,
    argument: fc.oneof(
      createEntryArbitrary(Object.keys(TUNED_SETTINGS)),
      createEntryArbitrary(REMOTE_KEYS),
    ),
    runEvent: (app, { key, value }) => app.actions.edits.changeSetting(key, value),
  },
  drag: {
    weight: 5,
    // The values include some that are out of range or between steps.
    argument: fc.record({
      key: fc.constantFrom(...DRAG_KEYS),
      value: fc.integer({ min: -200, max: 1200 }).map((tenths) => tenths / 10),
    }),
    runEvent: (app, { key, value }) => app.actions.edits.dragSetting(key, value),
  },
  release: { weight: 3, runEvent: (app) => DRAG_KEYS.forEach(app.actions.edits.endDrag) },
  undo: { weight: 2, runEvent: (app) => app.actions.history.undoStep() },
  redo: { runEvent: (app) => app.actions.history.redoStep() },
  apply: {
    weight: 2,
    argument: fc.record({ name: presetNameArbitrary, shouldKeepVolume: fc.boolean() }),
    runEvent: (app, { name, shouldKeepVolume }) =>
      app.actions.apply.applyPreset(app.findPreset(name), { shouldKeepVolume }),
  },
  compare: {
    argument: presetNameArbitrary,
    runEvent: (app, name) => app.actions.comparison.startComparison(app.findPreset(name)),
  },
  selectSide: {
    argument: sideArbitrary,
    runEvent: (app, side) => app.actions.comparison.selectSide(side),
  },
  endComparison: {
    weight: 2,
    argument: sideArbitrary,
    runEvent: (app, side) => app.actions.comparison.endComparison(side),
  },
  reset: { runEvent: (app) => app.actions.reset.resetAmplifier() },
  remote: {
    weight: 2,
    argument: createEntryArbitrary(REMOTE_KEYS),
    runEvent: (app, { key, value }) => app.changeByRemote({ [key]: value }),
  },
  outage: {
    argument: createEntryArbitrary(REMOTE_KEYS),
    runEvent(app, { key, value }) {
      app.fakeModule.dropLink();
      app.changeByRemote({ [key]: value });
      app.actions.connection.retryReconnect();
    },
  },
  keepAmplifier: { weight: 2, runEvent: (app) => app.actions.conflict.keepAmplifierSettings() },
  restore: { weight: 2, runEvent: (app) => app.actions.conflict.restoreSessionSettings() },
};

const eventArbitrary = fc.oneof(
  ...Object.entries(EVENT_KINDS).map(([kind, { weight = 1, argument = fc.constant(null) }]) => ({
    weight,
    arbitrary: fc.record({
      kind: fc.constant(kind),
      argument,
      pauseMs: fc.constantFrom(0, 10, 40, 150, 1100, 3200, 6500),
    }),
  })),
);

export const sequenceArbitrary = fc.record({
  linkName: fc.constantFrom(...Object.keys(LINK_PROFILES)),
  events: fc.array(eventArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
  faultBursts: faultBurstsArbitrary,
  presetSettings: fc.noShrink(fc.record({ First: settingsArbitrary, Second: settingsArbitrary })),
});

/**
 * Runs `sequence` against the production stores and returns the app once it is idle. Calls
 * `onEvent(event, app)` before each event and `onCommand(command, app)` for each command received.
 */
export async function runSequence(sequence, { onStart, onEvent, onCommand } = {}) {
  const app = await startConnectedModel({
    moduleProfiles: [{ ...TUNED_MODULE, link: LINK_PROFILES[sequence.linkName] }],
    presets: Object.entries(sequence.presetSettings).map(([name, changes]) => ({ name, changes })),
    imageSizeBytes: 1,
  });
  const recoverFromFaults = injectFaultBursts(app, sequence.faultBursts, onCommand);

  onStart?.(app);
  for (const event of sequence.events) {
    onEvent?.(event, app);
    EVENT_KINDS[event.kind].runEvent(app, event.argument);
    await advanceTime(event.pauseMs);
  }
  EVENT_KINDS.release.runEvent(app);
  await recoverFromFaults();
  jest.clearAllTimers();
  return app;
}
