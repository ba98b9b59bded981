import { selectIsWritable, type SessionState } from '@/store/session/sessionStore';

import { useSession } from './storeHooks';

function selectBlockerMessage(session: SessionState): string | null {
  if (session.comparison) return 'Finish the comparison first.';
  return selectIsWritable(session) ? null : 'Connect to an amplifier first.';
}

/** Returns the user's message if an operation on the amplifier cannot start, and null if it can. */
export function useOperationBlocker(): string | null {
  return useSession(selectBlockerMessage);
}
