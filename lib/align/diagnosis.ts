import { formatAngle, formatFigure } from '@/lib/format/figures';

import { CAVEAT_TEXTS, type ExpectedLevel, type LevelCaveat } from './expectedLevel';

const ALIGNED_TOLERANCE_DB = 3;
const SIDE_LOBE_THRESHOLD_DB = 15;
/** The first two side lobes of a dish lie within three beamwidths of its main lobe. */
const SWEEP_BEAMWIDTH_COUNT = 3;
const MAX_SWEEP_DEG = 180;

export interface Diagnosis {
  status: 'aligned' | 'alignedWithCaveats' | 'low' | 'sideLobe' | 'high';
  /** "19.5 dB low: probably a side lobe". */
  title: string;
  advice: string;
}

/** Rounded as displayed, so that "3.0 dB low" is never outside the 3 dB tolerance. */
function computeDifferenceDb(rxDbm: number, expectedRxDbm: number): number {
  return Number((rxDbm - expectedRxDbm).toFixed(1));
}

/** "19.5 dB low", "4.0 dB high" or "As expected". */
export function describeDifference(rxDbm: number, expectedRxDbm: number): string {
  const differenceDb = computeDifferenceDb(rxDbm, expectedRxDbm);
  if (differenceDb === 0) return 'As expected';
  return `${formatFigure(Math.abs(differenceDb), 'dB', 1)} ${differenceDb < 0 ? 'low' : 'high'}`;
}

function describeSweep(beamwidthDeg: number | null): string {
  if (beamwidthDeg === null) return `${SWEEP_BEAMWIDTH_COUNT} beamwidths`;
  return formatAngle(Math.min(Math.ceil(SWEEP_BEAMWIDTH_COUNT * beamwidthDeg), MAX_SWEEP_DEG), 0);
}

function diagnoseMatch(difference: string, caveats: LevelCaveat[]): Diagnosis {
  if (caveats.length === 0) {
    return {
      status: 'aligned',
      title: `${difference}: aligned`,
      advice: 'Tighten the mount and check that the level holds.',
    };
  }
  const clauses = caveats.map((caveat) => CAVEAT_TEXTS[caveat].clause);
  return {
    status: 'alignedWithCaveats',
    title: `${difference}: aligned, but ${clauses.join(' and ')}`,
    advice: 'The expected level is uncertain. Sweep for a stronger peak before you tighten.',
  };
}

/** Null while the expected level is unknown. */
export function diagnoseLevel(
  rxDbm: number,
  expectedLevel: ExpectedLevel,
  beamwidthDeg: number | null,
): Diagnosis | null {
  if (expectedLevel.rxDbm === null) return null;
  const differenceDb = computeDifferenceDb(rxDbm, expectedLevel.rxDbm);
  const difference = describeDifference(rxDbm, expectedLevel.rxDbm);

  if (differenceDb > ALIGNED_TOLERANCE_DB) {
    return {
      status: 'high',
      title: `${difference}: check the plan’s inputs`,
      advice: 'Compare transmit power, antennas, frequency and losses with what is installed.',
    };
  }
  if (differenceDb < -SIDE_LOBE_THRESHOLD_DB) {
    return {
      status: 'sideLobe',
      title: `${difference}: probably a side lobe`,
      advice: `Sweep ${describeSweep(beamwidthDeg)} each way, then up and down. If there is no stronger peak, check for crossed polarisation.`,
    };
  }
  if (differenceDb < -ALIGNED_TOLERANCE_DB) {
    return {
      status: 'low',
      title: `${difference}: keep peaking`,
      advice: 'Peak one end at a time. If it stays low, check cables and obstacles.',
    };
  }
  return diagnoseMatch(difference, expectedLevel.caveats);
}
