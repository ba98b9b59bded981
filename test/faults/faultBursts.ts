import * as fc from 'fast-check';

import { COMMAND_FAULTS } from '@dev/module/faults';
import { advanceTime } from '@test/helpers/time';

/** The longest time for which one delayed reply stalls the module. */
const STALL_MS = 1500;

/** Each burst passes `passCount` commands, and then applies `fault` to `faultCount` commands. */
export const faultBurstsArbitrary = fc.array(
  fc.record({
    passCount: fc.nat(15),
    fault: fc.constantFrom(...COMMAND_FAULTS),
    faultCount: fc.integer({ min: 1, max: 4 }),
  }),
  { maxLength: 8 },
);

/** Returns the function that stops the faults and waits until the app has reconnected and polled. */
export function injectFaultBursts(app, faultBursts, onCommand) {
  let faults = faultBursts.flatMap(({ passCount, fault, faultCount }) => [
    ...Array(passCount).fill(null),
    ...Array(faultCount).fill(fault),
  ]);
  let stalledUntilMs = 0;
  app.fakeModule.setFaultSelector((command) => {
    onCommand?.(command, app);
    const fault = faults.shift();
    if (fault === 'delayReply') stalledUntilMs = Math.max(stalledUntilMs, Date.now()) + STALL_MS;
    return fault;
  });

  return async function recoverFromFaults() {
    faults = [];
    await advanceTime(Math.max(0, stalledUntilMs - Date.now()) + 4000);
    app.actions.connection.retryReconnect();
    await advanceTime(8000);
  };
}
