import type { ModuleDevice } from '@/domain/moduleDevice';
import { openConnection } from '@/session/connection/openConnection';
import { type Reconnector, startReconnector } from '@/session/connection/reconnector';

import { selectCanChangeModule } from './sessionStore';
import { type EndedSession, endSession, resumeSession, startSession } from './sessionTransitions';
import type { PreferenceActions } from '../preferences/preferenceActions';
import type { EditActions } from '../settings/editActions';
import type { ActionContext } from '../stores';

export type ConnectionActions = ReturnType<typeof createConnectionActions>;

export function createConnectionActions(
  context: ActionContext,
  edits: EditActions,
  preferences: PreferenceActions,
) {
  const { link, services, sessionStore, settingsStore } = context;
  let connectController = new AbortController();
  let reconnector: Reconnector | null = null;
  let previousSession: EndedSession | null = null;

  /** Also cancels a connection attempt and dismisses a connection failure. */
  function disconnectModule() {
    connectController.abort();
    reconnector?.stopReconnecting();
    reconnector = null;
    link.disconnectModule();
    void edits.finishEdits();
    previousSession = endSession(context) ?? previousSession;
  }

  /** The user's request to disconnect. An update can have started since the button was pressed. */
  function leaveSession() {
    if (selectCanChangeModule(sessionStore.getState())) disconnectModule();
  }

  async function connectModule(module: ModuleDevice) {
    disconnectModule();
    connectController = new AbortController();
    const { signal } = connectController;
    sessionStore.setState({ connection: 'connecting', module });

    const result = await openConnection(link, {
      moduleId: module.id,
      signal,
      onLinkEstablished: () => sessionStore.setState({ connection: 'syncing' }),
    });
    if (signal.aborted) return;
    if (!result.isConnected) {
      sessionStore.setState({ connection: 'idle', connectFailure: result.failure });
      return;
    }
    startSession(context, result.snapshot, previousSession);
    const lastConnectedAt = new Date().toISOString();
    preferences.setPreference('lastModule', { id: module.id, name: module.name, lastConnectedAt });
  }

  function handleLinkLoss() {
    const { module, amplifier } = sessionStore.getState();
    if (!module || !amplifier || reconnector) return;
    // Disconnecting first makes every unsent write fail instead of reaching the amplifier.
    link.disconnectModule();
    void edits.finishEdits();
    reconnector = startReconnector(link, services, {
      moduleId: module.id,
      previous: { amplifier, settings: settingsStore.getState().confirmedSettings },
      onState: (reconnect) => sessionStore.setState({ connection: 'lost', reconnect }),
      onReconnected(snapshot) {
        reconnector = null;
        resumeSession(context, snapshot);
      },
    });
  }

  function retryReconnect() {
    reconnector?.retryNow();
  }

  function dismissAmplifierChange() {
    sessionStore.setState({ amplifierChange: null });
  }

  return {
    connectModule,
    disconnectModule,
    leaveSession,
    handleLinkLoss,
    retryReconnect,
    dismissAmplifierChange,
  };
}
