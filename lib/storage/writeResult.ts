import { MAX_LINK_COUNT } from '@/lib/link/limits';

export const WRITE_ERROR_MESSAGES = {
  limitReached: `You can keep up to ${MAX_LINK_COUNT} saved links. Delete some to make room.`,
  notFound: 'This link has been deleted.',
  invalidLink: 'This link has a value that can’t be saved. Check its fields.',
  storageFailed: 'Couldn’t save to this device. Free up some storage and try again.',
} as const;

export type WriteError = keyof typeof WRITE_ERROR_MESSAGES;

export type WriteResult<T> = { ok: true; value: T } | { ok: false; error: WriteError };
