import { type ApiProblem, isConnectionProblem } from '@/lib/api/problem';

/** What the user can do about a failed terrain or climate request. */
export function describeTerrainProblem(problem: ApiProblem | null): string {
  if (problem && isConnectionProblem(problem)) return 'Check your connection.';
  if (problem?.kind === 'rateLimited') return 'Too many requests. Wait a little and try again.';
  return 'The server could not supply the data. Try again later.';
}
