import { createAppModel } from '@/store/appModel';
import { selectDisplayedSettings } from '@/store/settings/settingsStore';

import { createTestEnvironment } from './environment';
import { advanceTime, advanceUntilSettled } from './time';

/** Starts the production stores, session and link without React. */
export async function startTestModel(environment = createTestEnvironment()) {
  const toastMessages = [];
  const model = createAppModel(environment.services, (_kind, message) =>
    toastMessages.push(message),
  );
  const stopModel = model.startModel();
  await advanceTime(0);

  const { firmwareStore, historyStore, presetStore, sessionStore, settingsStore } = model.stores;
  return {
    ...environment,
    ...model,
    toastMessages,
    stopModel,
    connectModule: (profile = environment.fakeModule.profile) =>
      advanceUntilSettled(model.actions.connection.connectModule(profile)),
    getSession: sessionStore.getState,
    getHistory: historyStore.getState,
    getPresetState: presetStore.getState,
    getUpdate: () => firmwareStore.getState().update,
    getDisplayedSettings: () => selectDisplayedSettings(settingsStore.getState()),
    findPreset: (name) => presetStore.getState().presets.find((preset) => preset.name === name),

    /** Changes a setting and waits for the result. */
    commitSetting(key, value) {
      model.actions.edits.changeSetting(key, value);
      return advanceUntilSettled(model.actions.edits.finishEdits());
    },
  };
}

export async function startConnectedModel(options) {
  const app = await startTestModel(createTestEnvironment(options));
  await app.connectModule();
  return app;
}
