import type { LinkAnalysis } from './analyzeLink';

export const NEAR_FIELD_CLAUSE = 'The antennas are in each other’s near field';
export const NEAR_FIELD_WARNING = `${NEAR_FIELD_CLAUSE}, so the free-space figure does not apply`;

/** The warnings that accompany the expected level wherever it is shown. */
export function listLevelCaveats({ results, budget }: LinkAnalysis): string[] {
  const caveats: string[] = [];
  if (budget.expectedRxDbm !== null && !budget.isTerrainChecked) {
    caveats.push('Expected level: terrain not checked');
  }
  if (results.isNearField) caveats.push(NEAR_FIELD_WARNING);
  return caveats;
}
