import { inspect, isDeepStrictEqual } from 'node:util';

/** Prints whether `actual` deeply equals `expected`. A mismatch sets a failing exit code. */
export function reportCheck(description, actual, expected) {
  if (isDeepStrictEqual(actual, expected)) {
    console.log(`PASS ${description}`);
    return;
  }
  console.error(`FAIL ${description}: expected ${inspect(expected)}, got ${inspect(actual)}`);
  process.exitCode = 1;
}
