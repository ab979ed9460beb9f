import type { ProblemText } from '@/lib/format/problemText';
import { MAX_LINK_COUNT } from '@/lib/link/limits';

export const STORAGE_FAILED_TEXT: ProblemText = {
  title: 'Could not save to this device',
  message: 'Free up some storage and try again.',
};

export const WRITE_ERROR_MESSAGES = {
  limitReached: `You can keep up to ${MAX_LINK_COUNT} saved links. Delete some to make room.`,
  notFound: 'This link has been deleted.',
  invalidLink: 'This link has a value that can’t be saved. Check its fields.',
  storageFailed: `${STORAGE_FAILED_TEXT.title}. ${STORAGE_FAILED_TEXT.message}`,
} as const;

export type WriteError = keyof typeof WRITE_ERROR_MESSAGES;

export type WriteResult<T> = { ok: true; value: T } | { ok: false; error: WriteError };
