import type { LinkAnalysis } from './analyzeLink';

/** The warnings that accompany the expected level wherever it is shown. */
export function listLevelCaveats({ results, budget }: LinkAnalysis): string[] {
  const caveats: string[] = [];
  if (budget.expectedRxDbm !== null && !budget.isTerrainChecked) {
    caveats.push('Expected level: terrain not checked');
  }
  if (results.isNearField) {
    caveats.push(
      'The antennas are in each other’s near field, so the free-space figure does not apply',
    );
  }
  return caveats;
}
