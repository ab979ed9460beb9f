import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import {
  hasErrorCode,
  isConnectionProblem,
  isTokenProblem,
  type TokenProblem,
} from '@/lib/api/problem';
import type { ProblemText } from '@/lib/format/problemText';
import { STORAGE_FAILED_TEXT } from '@/lib/storage/writeResult';

import type { AccountProblem } from './sessionStore';

export const CLOUD_DISABLED_TEXT: ProblemText = {
  title: 'Cloud saving is currently unavailable.',
  message: 'Links are still saved on this device.',
};

const TOKEN_PROBLEM_TEXTS: Record<TokenProblem['kind'], ProblemText> = {
  unauthorized: {
    title: 'You were signed out',
    message: 'Your links are still on this device. Sign in again to continue.',
  },
  accountDeleted: {
    title: 'Your account was deleted',
    message: 'Your links are still on this device, but no longer in the cloud.',
  },
};

function formatRetryDelay(delayMs: number): string {
  return formatDistanceStrict(delayMs, 0, { roundingMethod: 'ceil' });
}

export function describeAccountProblem(problem: AccountProblem): ProblemText {
  if (isConnectionProblem(problem)) {
    return { title: 'Can’t reach the server', message: 'Check your connection and try again.' };
  }
  if (problem.kind === 'tooManyAttempts') {
    const delay = formatRetryDelay(problem.retryAfterMs);
    return { title: 'Too many wrong codes', message: `Wait ${delay}, then send a new code.` };
  }
  if (problem.kind === 'rateLimited') {
    const delay = formatRetryDelay(problem.retryAfterMs);
    return { title: 'Too many requests', message: `Try again in ${delay}.` };
  }
  if (problem.kind === 'storageFailed') return STORAGE_FAILED_TEXT;
  if (isTokenProblem(problem)) return TOKEN_PROBLEM_TEXTS[problem.kind];
  if (hasErrorCode(problem, 'cloud_disabled')) return CLOUD_DISABLED_TEXT;
  return { title: 'The server had a problem', message: 'Try again in a few minutes.' };
}
