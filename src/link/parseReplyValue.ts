import type { ZodType } from 'zod';

import { createCommandError } from './linkError';
import type { CommandRequest } from './protocol';

/** Throws a `LinkError` with code `invalidReply` when `value` fails `schema`. */
export function parseReplyValue<Value>(
  request: CommandRequest,
  schema: ZodType<Value>,
  value: unknown,
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createCommandError(
    'invalidReply',
    request,
    `returned an invalid value: ${result.error.message}`,
  );
}
