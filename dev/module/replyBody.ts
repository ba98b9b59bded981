import type { Reply } from '@/link/protocol';

export type ReplyBody = Omit<Reply, 'seq'>;

export function createSuccess(value?: unknown): ReplyBody {
  return { ok: true, value };
}

export function createFailure(error: string): ReplyBody {
  return { ok: false, error };
}
