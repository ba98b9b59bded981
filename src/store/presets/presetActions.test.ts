import { startConnectedModel } from '@test/helpers/model';
import { advanceUntilSettled } from '@test/helpers/time';

function savePreset(app, name) {
  return advanceUntilSettled(app.actions.save.saveCurrentAsNew({ name, notes: '' }));
}

test('a save includes a write that was still pending', async () => {
  const app = await startConnectedModel();
  app.actions.edits.changeSetting('masterVolume', 20);

  await savePreset(app, 'Den');

  expect(app.findPreset('Den').settings.masterVolume).toBe(20);
});

test('the 2,001st preset is refused with a message', async () => {
  const presets = Array.from({ length: 2000 }, (_, index) => ({ name: `Room ${index}` }));
  const app = await startConnectedModel({ presets });

  await savePreset(app, 'Den');

  expect(app.findPreset('Den')).toBeUndefined();
  expect(app.toastMessages).toEqual([
    'Faceplate holds up to 2,000 presets. Delete one to make room.',
  ]);
});

test('deleting the active preset clears it and writes nothing to the amplifier', async () => {
  const app = await startConnectedModel();
  await savePreset(app, 'Den');

  await app.actions.presets.deletePreset(app.findPreset('Den'));

  expect(app.getSession().activePresetId).toBeNull();
  expect(app.listWrites()).toEqual([]);
});

test('a preset stays listed if its record could not be deleted', async () => {
  const app = await startConnectedModel({ presets: [{ name: 'Den' }] });
  app.setConditions({ failsStorageWrites: true });

  await app.actions.presets.deletePreset(app.findPreset('Den'));

  expect(app.findPreset('Den')).toBeDefined();
});

test('a preset that was saved after a failed read joins the others on the next read', async () => {
  const app = await startConnectedModel({
    presets: [{ name: 'Patio', ageDays: 1 }],
    initialConditions: { failsStorageReads: true },
  });
  await savePreset(app, 'Den');
  app.setConditions({ failsStorageReads: false });

  await app.actions.presets.loadPresets();

  expect(app.getPresetState().presets.map(({ name }) => name)).toEqual(['Den', 'Patio']);
});
