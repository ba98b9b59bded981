import type { KeyValueStorage, Services } from '@/services/services';

import { type Conditions, type ConditionStore, createConditionStore } from './conditions';
import { fakeCrypto } from './fakeCrypto';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFaultyStorage, createMemoryStorage } from './fakeStorage';
import { createFakeTransport } from './fakeTransport';
import { createSampleFirmware } from './sampleFirmware';
import { createFakeModule, type FakeModule } from '../module/fakeModule';
import { MODULE_PROFILES, type ModuleProfile } from '../module/moduleProfiles';

/** A simulated tablet with modules in range. */
export interface FakeEnvironment {
  services: Services & { device: FakeDevice };
  conditions: ConditionStore;
  modules: FakeModule[];
}

interface EnvironmentOptions {
  initialConditions?: Partial<Conditions>;
  moduleProfiles?: ModuleProfile[];
  storage?: KeyValueStorage;
  imageSizeBytes?: number;
}

export function createFakeEnvironment({
  initialConditions,
  moduleProfiles = MODULE_PROFILES,
  storage = createMemoryStorage(),
  imageSizeBytes = 256 * 1024,
}: EnvironmentOptions = {}): FakeEnvironment {
  const conditions = createConditionStore(initialConditions);
  const modules = moduleProfiles.map((profile) => createFakeModule(profile, conditions.getState));
  const services = {
    bluetooth: createFakeTransport(modules, conditions),
    storage: createFaultyStorage(storage, conditions),
    firmware: createSampleFirmware(conditions, imageSizeBytes),
    crypto: fakeCrypto,
    device: createFakeDevice(conditions),
  };
  return { services, conditions, modules };
}
