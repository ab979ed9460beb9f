import { normalizeAzimuthDeg } from '@/lib/geo/angles';

import { computeTurnDeg } from './turn';

const STEP_INTERVAL_MS = 33;
/** The fraction of the remaining turn per step, which gives a time constant of 115 ms. */
const SMOOTHING_FACTOR = 0.25;
const SETTLED_TOLERANCE_DEG = 0.2;

interface HeadingFilter {
  addSample: (headingDeg: number) => void;
  stop: () => void;
}

/** One step of a low-pass filter. It takes the shorter turn, so 359° to 1° passes through north. */
function smoothHeadingDeg(headingDeg: number, sampleDeg: number): number {
  const turnDeg = computeTurnDeg(headingDeg, sampleDeg);
  if (Math.abs(turnDeg) <= SETTLED_TOLERANCE_DEG) return sampleDeg;
  return normalizeAzimuthDeg(headingDeg + SMOOTHING_FACTOR * turnDeg);
}

/**
 * Steps on a timer until it reaches the last sample. Android reports only changes of 2° or more,
 * so a filter that stepped once per sample would stop short when the phone comes to rest.
 */
export function createHeadingFilter(listener: (headingDeg: number) => void): HeadingFilter {
  let headingDeg: number | null = null;
  let sampleDeg = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runStep(): void {
    headingDeg = smoothHeadingDeg(headingDeg ?? sampleDeg, sampleDeg);
    timer = headingDeg === sampleDeg ? undefined : setTimeout(runStep, STEP_INTERVAL_MS);
    listener(headingDeg);
  }

  return {
    addSample: (newSampleDeg) => {
      sampleDeg = newSampleDeg;
      if (timer === undefined) runStep();
    },
    stop: () => clearTimeout(timer),
  };
}
