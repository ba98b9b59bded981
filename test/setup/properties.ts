import * as fc from 'fast-check';

// jest.config.js and jest.soak.config.js define PROPERTY_RUN_COUNT.
fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: globalThis.PROPERTY_RUN_COUNT,
});
