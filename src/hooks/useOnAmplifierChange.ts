import { useEffect, useEffectEvent } from 'react';

import { useStores } from './appContext';

/** Calls `onChange` when the session's `ampSerial` changes. */
export function useOnAmplifierChange(onChange: () => void) {
  const { sessionStore } = useStores();
  const handleChange = useEffectEvent(onChange);
  useEffect(
    () =>
      sessionStore.subscribe(({ amplifier }, previous) => {
        if (amplifier?.ampSerial !== previous.amplifier?.ampSerial) handleChange();
      }),
    [sessionStore],
  );
}
