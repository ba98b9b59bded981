import * as fc from 'fast-check';

import { createSamplePreset } from '@dev/services/samplePresets';
import { createTestEnvironment } from '@test/helpers/environment';
import { startTestModel } from '@test/helpers/model';
import { settingsArbitrary } from '@test/helpers/properties';
import { advanceTime } from '@test/helpers/time';

const operationArbitrary = fc.record({
  kind: fc.constantFrom('create', 'overwrite', 'rename', 'duplicate', 'delete', 'retry', 'reload'),
  presetIndex: fc.nat(),
  text: fc.string({ unit: 'binary', maxLength: 30 }),
  settings: fc.noShrink(settingsArbitrary),
  fault: fc.constantFrom(null, null, null, 'failsStorageWrites', 'failsStorageReads'),
  isFollowedByRestart: fc.boolean(),
});

function startOperation(app, { kind, presetIndex, text, settings }) {
  const { presets: actions } = app.actions;
  const { presets } = app.getPresetState();
  const preset = presets[presetIndex % presets.length];
  const details = { name: `${presetIndex % 1000} ${text}`, notes: text };
  const { ampModel, eqCurve, inputs } = createSamplePreset({ name: '', changes: settings });
  const tuning = { ampModel, eqCurve, inputs, settings };

  if (kind === 'reload') return actions.loadPresets();
  if (kind === 'create' || !preset) {
    return actions.storePreset(actions.createPreset(details, tuning));
  }
  if (kind === 'overwrite') return actions.updatePreset(preset.id, tuning);
  if (kind === 'rename') return actions.renamePreset(preset.id, details);
  if (kind === 'duplicate') return actions.duplicatePreset(preset);
  return kind === 'delete' ? actions.deletePreset(preset) : actions.storePreset(preset);
}

function launchModel(records, initialConditions) {
  return startTestModel(createTestEnvironment({ records, initialConditions, imageSizeBytes: 1 }));
}

/** Returns the last version of each preset that the app listed without a "Not saved" marker. */
async function runOperations(records, operations) {
  const savedPresets = new Map();
  let app = await launchModel(records);
  for (const operation of operations) {
    const conditions = {
      failsStorageWrites: operation.fault === 'failsStorageWrites',
      failsStorageReads: operation.fault === 'failsStorageReads',
    };
    const previousIds = app.getPresetState().presets.map(({ id }) => id);
    app.setConditions(conditions);
    startOperation(app, operation);
    await advanceTime(0);

    const { presets, failedWriteIds } = app.getPresetState();
    if (operation.kind === 'delete') {
      savedPresets.delete(previousIds.find((id) => !presets.some((preset) => preset.id === id)));
    }
    for (const preset of presets) {
      if (!failedWriteIds.includes(preset.id)) savedPresets.set(preset.id, preset);
    }
    if (operation.isFollowedByRestart) app = await launchModel(records, conditions);
  }
  return savedPresets;
}

test('after failed writes and restarts, every preset that was reported saved loads unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary, { minLength: 1 }), async (operations) => {
      const records = new Map();

      const savedPresets = await runOperations(records, operations);

      const { presets } = (await launchModel(records)).getPresetState();
      expect(new Map(presets.map((preset) => [preset.id, preset]))).toEqual(savedPresets);
    }),
  );
});
