import { createModuleLink } from '@/link/moduleLink';
import type { Unsubscribe } from '@/services/bleTransport';
import type { Services } from '@/services/services';

import { createFirmwareActions } from './firmware/firmwareActions';
import { reviseUpdateResult } from './firmware/reviseUpdateResult';
import { createHistoryActions } from './history/historyActions';
import { createPreferenceActions } from './preferences/preferenceActions';
import { createApplyActions } from './presets/applyActions';
import { createComparisonActions } from './presets/comparisonActions';
import { createPresetActions } from './presets/presetActions';
import { createSaveActions } from './presets/saveActions';
import { createResetActions } from './resetActions';
import { createScanActions } from './scan/scanActions';
import { createConflictActions } from './session/conflictActions';
import { createConnectionActions } from './session/connectionActions';
import { monitorConnection } from './session/connectionMonitor';
import { createEditActions } from './settings/editActions';
import { createPlanRunner } from './settings/planRunner';
import { type ActionContext, createStores, type ShowToast } from './stores';

/** Creates the stores and actions of one app instance. Nothing runs until `startModel`. */
export function createAppModel(services: Services, showToast: ShowToast) {
  const stores = createStores();
  const link = createModuleLink(services.bluetooth);
  const context: ActionContext = { ...stores, link, services, showToast };

  const preferences = createPreferenceActions(context);
  const edits = createEditActions(context, preferences);
  const planRunner = createPlanRunner(context, edits);
  const presets = createPresetActions(context);
  const connection = createConnectionActions(context, edits, preferences);

  const actions = {
    apply: createApplyActions(context, planRunner),
    comparison: createComparisonActions(context, planRunner),
    conflict: createConflictActions(context, planRunner),
    connection,
    edits,
    firmware: createFirmwareActions(context, planRunner, connection),
    history: createHistoryActions(context, planRunner),
    preferences,
    presets,
    reset: createResetActions(context, { connection, planRunner, preferences, presets }),
    save: createSaveActions(context, planRunner, presets),
    scan: createScanActions(context),
  };

  function startModel(): Unsubscribe {
    void preferences.loadPreferences();
    void presets.loadPresets();
    const stopMonitoring = monitorConnection(context, connection);
    const stopRevisingResult = reviseUpdateResult(stores);
    return () => {
      stopMonitoring();
      stopRevisingResult();
      connection.disconnectModule();
    };
  }

  return { services, link, stores, actions, startModel };
}

export type AppModel = ReturnType<typeof createAppModel>;
