import { writePreset } from '@/store/presets/presetStorage';
import { createFakeEnvironment } from '@dev/services/environment';
import { createMemoryStorage } from '@dev/services/fakeStorage';
import { createSamplePreset } from '@dev/services/samplePresets';

/**
 * Creates a fake environment whose storage holds `records` and `presets`, with accessors for the
 * module called `moduleName`.
 */
export function createTestEnvironment({
  presets = [],
  records = new Map(),
  moduleName = 'PM-1 4F2A',
  ...options
} = {}) {
  const storage = createMemoryStorage(records);
  presets.forEach((sample) => writePreset(storage, createSamplePreset(sample)));
  const environment = createFakeEnvironment({ storage, imageSizeBytes: 32 * 1024, ...options });
  const fakeModule = environment.modules.find(({ profile }) => profile.name === moduleName);

  function listCommands(op) {
    return fakeModule.commandLog.filter((command) => command.op === op);
  }

  return {
    ...environment,
    records,
    fakeModule,
    deviceEffects: environment.services.device.effects,
    setConditions: environment.conditions.setState,
    getAmplifierSettings: () => fakeModule.getAmplifier().getSettings(),
    changeByRemote: (changes) => fakeModule.getAmplifier().changeSettings(changes),
    listCommands,
    listWrites: () => listCommands('set').map(({ key, value }) => [key, value]),

    /** Applies `fault` to the next `count` commands that have every field of `pattern`. */
    injectFault(fault, pattern, count = Infinity) {
      let remainingCount = count;
      fakeModule.setFaultSelector((command) => {
        const isMatch = Object.entries(pattern).every(([field, value]) => command[field] === value);
        if (!isMatch || remainingCount === 0) return null;
        remainingCount -= 1;
        return fault;
      });
    },
  };
}
