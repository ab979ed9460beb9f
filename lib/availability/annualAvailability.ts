import {
  computeBoundedMultipathOutage,
  type MultipathParameters,
} from '@/lib/propagation/multipath';
import { computeRainOutage, type RainParameters } from '@/lib/propagation/rain';
import type { TimePercentage } from '@/lib/propagation/timePercentage';

export interface FadingParameters {
  rain: RainParameters;
  /** Null on a path too short for multipath fading. */
  multipath: MultipathParameters | null;
}

/**
 * `metIfClear`: the figure meets the target, but the terrain is not checked.
 * `unconfirmed`: the figure is a bound that neither meets nor excludes the target, or its margin
 * comes from a near-field level.
 */
export type TargetStatus = 'met' | 'metIfClear' | 'missed' | 'unconfirmed';

/** The percentage of an average year in which fading stays within the margin. */
export interface AnnualAvailability extends TimePercentage {
  rainOutage: TimePercentage;
  multipathOutage: TimePercentage;
  /** Null while the target field is invalid. */
  target: { pct: number; status: TargetStatus } | null;
}

const NO_OUTAGE: TimePercentage = { pct: 0, bound: 'exact' };

function getAvailabilityBound(outages: TimePercentage[]): TimePercentage['bound'] {
  if (outages.some((outage) => outage.bound === 'atLeast')) return 'atMost';
  return outages.some((outage) => outage.bound === 'atMost') ? 'atLeast' : 'exact';
}

/** Rain and multipath percentages for one fade depth may be added (ITU-R P.530-17 §2.4). */
function subtractOutages(outages: TimePercentage[]): number {
  return outages.reduce((remainingPct, outage) => Math.max(0, remainingPct - outage.pct), 100);
}

function getTargetStatus(outages: TimePercentage[], targetPct: number): TargetStatus {
  const bestCasePct = subtractOutages(outages.filter((outage) => outage.bound !== 'atMost'));
  if (bestCasePct < targetPct) return 'missed';
  const worstCasePct = getAvailabilityBound(outages) === 'atMost' ? 0 : subtractOutages(outages);
  return worstCasePct >= targetPct ? 'met' : 'unconfirmed';
}

/** Whether the target is met on the assumption that any unchecked terrain is clear. */
export function hasSufficientMargin(annual: AnnualAvailability | null): boolean {
  const status = annual?.target?.status;
  return status === 'met' || status === 'metIfClear';
}

/** Null unless `fadeMarginDb` is positive: such a link fails in clear air. */
export function computeAnnualAvailability(
  { rain, multipath }: FadingParameters,
  fadeMarginDb: number | null,
  targetPct: number | null,
): AnnualAvailability | null {
  if (fadeMarginDb === null || fadeMarginDb <= 0) return null;
  const rainOutage = computeRainOutage({ ...rain, fadeMarginDb });
  const multipathOutage = multipath
    ? computeBoundedMultipathOutage({ ...multipath, fadeMarginDb })
    : NO_OUTAGE;
  const outages = [rainOutage, multipathOutage];

  return {
    pct: subtractOutages(outages),
    bound: getAvailabilityBound(outages),
    rainOutage,
    multipathOutage,
    target:
      targetPct === null ? null : { pct: targetPct, status: getTargetStatus(outages, targetPct) },
  };
}
