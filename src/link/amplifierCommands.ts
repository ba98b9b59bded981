import { z } from 'zod';

import type { AmpIdentity, AmpInput, Amplifier } from '@/domain/amplifier';
import { eqCurveSchema, inputsSchema, rawSettingsSchema } from '@/domain/schemas';
import type { AmpSettings, SettingEntry } from '@/domain/settings/ampSettings';
import { listSettingKeys } from '@/domain/settings/operations';
import { parseSettings } from '@/domain/settings/validation';

import { createCommandError, LinkError } from './linkError';
import type { ModuleLink } from './moduleLink';
import { parseReplyValue } from './parseReplyValue';
import { type CommandRequest, PROTOCOL_VERSION } from './protocol';

export interface AmplifierSnapshot {
  amplifier: Amplifier;
  settings: AmpSettings;
}

const GET_IDENTITY: CommandRequest = { op: 'get', key: 'identity' };
const GET_CAPABILITIES: CommandRequest = { op: 'get', key: 'capabilities' };
const GET_SETTINGS: CommandRequest = { op: 'get', key: 'settings' };

const protocolSchema = z.object({ protocolVersion: z.int() });

const identitySchema = z.object({
  moduleFw: z.string().min(1),
  gatewayFw: z.string().min(1),
  ampFw: z.string().min(1),
  ampModel: z.string().min(1),
  ampSerial: z.string().min(1),
});

const capabilitiesSchema = z.object({
  inputs: inputsSchema,
  factoryEq: z.object({
    factory1: eqCurveSchema,
    factory2: eqCurveSchema,
    factory3: eqCurveSchema,
  }),
});

async function readIdentity(link: ModuleLink) {
  const value = await link.sendCommand(GET_IDENTITY);
  const { protocolVersion } = parseReplyValue(GET_IDENTITY, protocolSchema, value);
  if (protocolVersion !== PROTOCOL_VERSION) {
    const message = `protocolVersion is ${protocolVersion}, expected ${PROTOCOL_VERSION}`;
    throw new LinkError('unsupportedProtocol', message);
  }
  return parseReplyValue(GET_IDENTITY, identitySchema, value);
}

function parseSettingsReply(value: unknown, inputs: AmpInput[]): AmpSettings {
  const settings = parseSettings(parseReplyValue(GET_SETTINGS, rawSettingsSchema, value), inputs);
  if (settings) return settings;
  throw createCommandError('invalidReply', GET_SETTINGS, 'returned an out-of-range value');
}

/** A frame that lost a middle fragment can still be valid JSON, with fewer keys. */
function assertNoKeyMissing(settings: AmpSettings, previousSettings: AmpSettings) {
  const missingKey = listSettingKeys(previousSettings).find((key) => !(key in settings));
  if (missingKey) throw createCommandError('invalidReply', GET_SETTINGS, `omitted ${missingKey}`);
}

function isSameIdentity(first: AmpIdentity, second: AmpIdentity): boolean {
  return identitySchema.keyof().options.every((field) => first[field] === second[field]);
}

/** Reads the identity, the capabilities and the settings in one round trip. */
export async function readAmplifier(
  link: ModuleLink,
  previous?: AmplifierSnapshot,
): Promise<AmplifierSnapshot> {
  const identityPromise = readIdentity(link);
  const valuesPromise = Promise.all([
    link.sendCommand(GET_CAPABILITIES),
    link.sendCommand(GET_SETTINGS),
  ]);
  // The identity's error takes precedence: another protocol version explains any other failure.
  await Promise.allSettled([identityPromise, valuesPromise]);
  const identity = await identityPromise;
  const [capabilitiesValue, settingsValue] = await valuesPromise;

  const capabilities = parseReplyValue(GET_CAPABILITIES, capabilitiesSchema, capabilitiesValue);
  const settings = parseSettingsReply(settingsValue, capabilities.inputs);
  if (previous && isSameIdentity(identity, previous.amplifier)) {
    assertNoKeyMissing(settings, previous.settings);
  }
  return {
    amplifier: { ...identity, ...capabilities, readAt: new Date().toISOString() },
    settings,
  };
}

/** Reads the settings of the amplifier that `previous` was read from. */
export async function rereadSettings(
  link: ModuleLink,
  previous: AmplifierSnapshot,
): Promise<AmpSettings> {
  const value = await link.sendCommand(GET_SETTINGS);
  const settings = parseSettingsReply(value, previous.amplifier.inputs);
  assertNoKeyMissing(settings, previous.settings);
  return settings;
}

export async function writeSetting(
  link: ModuleLink,
  { key, value }: SettingEntry,
  signal?: AbortSignal,
): Promise<void> {
  await link.sendCommand({ op: 'set', key, value }, signal);
}

export async function sendFactoryReset(link: ModuleLink): Promise<void> {
  await link.sendCommand({ op: 'reset', key: 'amp' });
}
