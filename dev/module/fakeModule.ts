import type { FirmwareTarget } from '@/domain/firmware';
import { type Command, PROTOCOL_VERSION } from '@/link/protocol';

import type { AmplifierProfile } from './amplifierProfiles';
import { createFakeAmplifier, type FakeAmplifier } from './fakeAmplifier';
import { createFakeBootloader } from './fakeBootloader';
import {
  type FaultSelector,
  type ModuleFaults,
  NO_MODULE_FAULTS,
  selectPersistentFault,
} from './faults';
import {
  type ConnectionListeners,
  createModuleConnection,
  type ModuleConnection,
} from './moduleConnection';
import type { ModuleProfile } from './moduleProfiles';
import { createFailure, createSuccess, type ReplyBody } from './replyBody';

const SHUTDOWN_DELAY_MS = 1000;
const BOOT_DURATION_MS = 1500;

export interface FakeModule {
  profile: ModuleProfile;
  /** Every command received, including those that a fault dropped. */
  commandLog: Command[];
  getAmplifier: () => FakeAmplifier;
  getFirmwareVersion: (target: FirmwareTarget) => string;
  /** False while the module restarts or is connected. */
  isAdvertising: () => boolean;
  acceptConnection: (listeners: ConnectionListeners) => ModuleConnection;
  dropLink: () => void;
  /** Unplugs the module, which drops the link, and plugs it into another amplifier. */
  moveToAmplifier: (amplifierProfile: AmplifierProfile) => void;
  setFaultSelector: (selector: FaultSelector | null) => void;
}

export function createFakeModule(
  profile: ModuleProfile,
  getFaults: () => ModuleFaults = () => NO_MODULE_FAULTS,
): FakeModule {
  const bootloader = createFakeBootloader(getFaults);
  const commandLog: Command[] = [];
  let amplifier = createFakeAmplifier(profile.amplifier);
  let connection: ModuleConnection | undefined;
  let faultSelector: FaultSelector | null = null;
  let isBooting = false;

  function dropLink() {
    connection?.dropLink();
  }

  function restartModule() {
    isBooting = true;
    dropLink();
    bootloader.bootVerifiedImage();
    setTimeout(() => (isBooting = false), BOOT_DURATION_MS);
  }

  function getIdentity() {
    const { ampFw, ampModel, ampSerial } = amplifier.profile;
    return {
      protocolVersion: PROTOCOL_VERSION + (getFaults().hasNewerProtocol ? 1 : 0),
      moduleFw: bootloader.getVersion('module'),
      gatewayFw: bootloader.getVersion('gateway'),
      ampFw,
      ampModel,
      ampSerial,
    };
  }

  function executeCommand(command: Command): ReplyBody {
    if (command.op.startsWith('fw_')) {
      const reply = bootloader.executeCommand(command);
      if (command.op === 'fw_end' && reply.ok) setTimeout(restartModule, SHUTDOWN_DELAY_MS);
      return reply;
    }
    if (getFaults().isAmpOffline) return createFailure('amp_offline');
    if (command.op === 'get' && command.key === 'identity') return createSuccess(getIdentity());
    if (command.key === 'settings' && getFaults().reportsInvalidSettings) {
      return createSuccess({ ...amplifier.getSettings(), masterVolume: 250 });
    }
    return amplifier.executeCommand(command);
  }

  function selectFault(command: Command) {
    commandLog.push(command);
    return faultSelector?.(command) ?? selectPersistentFault(getFaults(), command);
  }

  return {
    profile,
    commandLog,
    getAmplifier: () => amplifier,
    getFirmwareVersion: bootloader.getVersion,
    isAdvertising: () => !isBooting && !connection?.isOpen(),
    acceptConnection(listeners) {
      connection = createModuleConnection(listeners, { selectFault, executeCommand });
      return connection;
    },
    dropLink,
    moveToAmplifier(amplifierProfile) {
      amplifier = createFakeAmplifier(amplifierProfile);
      dropLink();
    },
    setFaultSelector(selector) {
      faultSelector = selector;
    },
  };
}
