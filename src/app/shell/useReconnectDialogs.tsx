import { useEffect } from 'react';

import { useSession } from '@/hooks/storeHooks';
import { useDialogs } from '@/hooks/useDialogs';

import { AmplifierChangeDialog } from './AmplifierChangeDialog';
import { ConflictDialog } from './ConflictDialog';

/** Keeps a dialog open for as long as a reconnect has left a question for the user. */
export function useReconnectDialogs() {
  const { openDialog } = useDialogs();
  const hasConflict = useSession(
    ({ conflict, connection }) => conflict !== null && connection === 'ready',
  );
  const hasAmplifierChange = useSession((session) => session.amplifierChange !== null);

  useEffect(() => {
    if (hasConflict) return openDialog(<ConflictDialog />);
  }, [hasConflict, openDialog]);

  useEffect(() => {
    if (hasAmplifierChange) return openDialog(<AmplifierChangeDialog />);
  }, [hasAmplifierChange, openDialog]);
}
