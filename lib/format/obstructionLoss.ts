import type { LinkBudget } from '@/lib/link/budget';

import { formatFigure } from './figures';
import { UNKNOWN_TEXT } from './numbers';

/** "6.02 dB" or, from a profile with gaps, "≥6.02 dB". A lower bound of zero is unknown. */
export function formatObstructionLoss({
  diffractionLossDb,
  isTerrainChecked,
}: Pick<LinkBudget, 'diffractionLossDb' | 'isTerrainChecked'>): string {
  const text = formatFigure(diffractionLossDb, 'dB');
  if (isTerrainChecked) return text;
  return diffractionLossDb === null || diffractionLossDb === 0 ? UNKNOWN_TEXT : `≥${text}`;
}
