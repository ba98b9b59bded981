import { z } from 'zod';

import type { GattProfile } from '@/services/bleTransport';

export const PROTOCOL_VERSION = 1;

export const GATT_PROFILE: GattProfile = {
  serviceUuid: '7a1f0001-3c5e-4b8d-9f26-d41c8e0a6b52',
  writeCharacteristicUuid: '7a1f0002-3c5e-4b8d-9f26-d41c8e0a6b52',
  notifyCharacteristicUuid: '7a1f0003-3c5e-4b8d-9f26-d41c8e0a6b52',
};

export const MAX_SEQ = 65535;

const ATT_HEADER_BYTES = 3;
const MAX_FRAGMENT_BYTES = 244;

export function getFragmentBytes(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_FRAGMENT_BYTES);
}

const seqSchema = z.int().min(1).max(MAX_SEQ);

export const commandSchema = z.object({
  op: z.enum(['get', 'set', 'reset', 'fw_begin', 'fw_chunk', 'fw_end']),
  key: z.string(),
  value: z.union([z.number(), z.string(), z.boolean()]).optional(),
  seq: seqSchema,
});
export type Command = z.infer<typeof commandSchema>;
export type CommandRequest = Omit<Command, 'seq'>;

export const replySchema = z.object({
  seq: seqSchema,
  ok: z.boolean(),
  value: z.unknown().optional(),
  error: z.string().optional(),
});
export type Reply = z.infer<typeof replySchema>;

interface RetryPolicy {
  replyTimeoutMs: number;
  maxAttemptCount: number;
}

const DEFAULT_POLICY: RetryPolicy = { replyTimeoutMs: 1000, maxAttemptCount: 3 };
const FLASH_TIMEOUT_MS = 20_000;

export const RETRY_POLICIES: Record<Command['op'], RetryPolicy> = {
  get: DEFAULT_POLICY,
  set: DEFAULT_POLICY,
  reset: DEFAULT_POLICY,
  fw_begin: { ...DEFAULT_POLICY, replyTimeoutMs: FLASH_TIMEOUT_MS },
  fw_chunk: DEFAULT_POLICY,
  // fw_end restarts the device, so it is not idempotent.
  fw_end: { replyTimeoutMs: FLASH_TIMEOUT_MS, maxAttemptCount: 1 },
};
