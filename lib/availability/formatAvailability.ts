import floor from 'lodash/floor';

import { formatCompactNumber, formatNumber, UNKNOWN_TEXT } from '@/lib/format/numbers';
import { RANGES } from '@/lib/link/limits';
import type { TimePercentage } from '@/lib/propagation/timePercentage';

import {
  type AnnualAvailability,
  hasSufficientMargin,
  type TargetStatus,
} from './annualAvailability';

/** How a bound is written: "at least 99.998%" in prose, "≥99.998%" in a table. */
type BoundStyle = 'words' | 'symbol';

const BOUND_PREFIXES: Record<BoundStyle, Record<TimePercentage['bound'], string>> = {
  words: { exact: '', atLeast: 'at least ', atMost: 'at most ' },
  symbol: { exact: '', atLeast: '≥', atMost: '≤' },
};

/** A higher availability is shown as a bound, so that no link reads 100 %. */
const MAX_DISPLAY_PCT = RANGES.targetAvailabilityPct.max;

/** A year of 365.25 days. */
const MINUTES_PER_YEAR = 525_960;

/** Three decimals, or four where three would hide that `pct` exceeds 99.999 or meets its target. */
function getDecimalCount(annual: AnnualAvailability): number {
  const { pct, target } = annual;
  const hidesMetTarget =
    target !== null && hasSufficientMargin(annual) && floor(pct, 3) < target.pct;
  return pct > 99.999 || hidesMetTarget ? 4 : 3;
}

/** The availability as it is displayed: rounded down, so never up to the target or to 100. */
export function truncateAvailability(annual: AnnualAvailability): TimePercentage {
  if (annual.pct > MAX_DISPLAY_PCT) return { pct: MAX_DISPLAY_PCT, bound: 'atLeast' };
  return { pct: floor(annual.pct, getDecimalCount(annual)), bound: annual.bound };
}

/** "99.984%", "at least 99.998%", "at most 98.970%" or "—". */
export function formatAvailability(
  annual: AnnualAvailability | null,
  boundStyle: BoundStyle = 'words',
): string {
  if (!annual) return UNKNOWN_TEXT;
  const { pct, bound } = truncateAvailability(annual);
  return `${BOUND_PREFIXES[boundStyle][bound]}${formatNumber(pct, getDecimalCount(annual))}%`;
}

/** "81 min/yr", "≤5.3 min/yr", "<0.1 min/yr" or "—". */
export function formatDowntime(outage: TimePercentage | null | undefined): string {
  if (!outage) return UNKNOWN_TEXT;
  const minutes = (outage.pct / 100) * MINUTES_PER_YEAR;
  if (minutes > 0 && minutes < 0.1) return '<0.1 min/yr';
  const digits = formatCompactNumber(minutes, minutes < 10 ? 1 : 0);
  return `${BOUND_PREFIXES.symbol[outage.bound]}${digits} min/yr`;
}

/** "99.99%". */
export function formatTarget(targetPct: number | null): string {
  return targetPct === null ? UNKNOWN_TEXT : `${formatCompactNumber(targetPct, 6)}%`;
}

export function formatTargetStatus(target: NonNullable<AnnualAvailability['target']>): string {
  const targetText = formatTarget(target.pct);
  const labels: Record<TargetStatus, string> = {
    met: `Meets ${targetText}`,
    metIfClear: `Meets ${targetText} if clear`,
    missed: `Below ${targetText}`,
    unconfirmed: `May miss ${targetText}`,
  };
  return labels[target.status];
}
