import { z } from 'zod';

import type { LinkAnalysis } from '@/lib/link/analyzeLink';
import { NEAR_FIELD_CLAUSE } from '@/lib/link/levelCaveats';

const levelCaveatSchema = z.enum(['pathBlocked', 'terrainNotChecked', 'nearField']);

export const expectedLevelSchema = z.object({
  rxDbm: z.number().nullable(),
  /** The most serious first. */
  caveats: z.array(levelCaveatSchema).max(levelCaveatSchema.options.length),
});

/** A reason why a level that matches the prediction does not prove a good link. */
export type LevelCaveat = z.infer<typeof levelCaveatSchema>;
export type ExpectedLevel = z.infer<typeof expectedLevelSchema>;

/** `clause` follows "aligned, but". `sentence` stands under the expected level. */
export const CAVEAT_TEXTS: Record<LevelCaveat, { clause: string; sentence: string }> = {
  pathBlocked: {
    clause: 'the path is blocked',
    sentence: 'The path is blocked, so the expected level is a rough estimate.',
  },
  terrainNotChecked: {
    clause: 'terrain not checked',
    sentence: 'Terrain not checked: an obstruction would lower the expected level.',
  },
  nearField: {
    clause: 'in the near field',
    sentence: `${NEAR_FIELD_CLAUSE}, so the expected level does not apply.`,
  },
};

export function getExpectedLevel({ results, pathAnalysis, budget }: LinkAnalysis): ExpectedLevel {
  const isApplicable: Record<LevelCaveat, boolean> = {
    pathBlocked: pathAnalysis?.clearanceStatus === 'blocked',
    terrainNotChecked: !budget.isTerrainChecked,
    nearField: results.isNearField,
  };
  return {
    rxDbm: budget.expectedRxDbm,
    caveats: levelCaveatSchema.options.filter((caveat) => isApplicable[caveat]),
  };
}
