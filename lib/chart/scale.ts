import range from 'lodash/range';

import type { Range } from '@/lib/link/limits';

/** A linear mapping from data values to chart coordinates. */
export interface Scale {
  domain: Range;
  project: (value: number) => number;
  invert: (coordinate: number) => number;
}

/** Maps `domain.min` to `start` and `domain.max` to `end`. */
export function createScale(domain: Range, start: number, end: number): Scale {
  const factor = (end - start) / (domain.max - domain.min);
  return {
    domain,
    project: (value) => start + (value - domain.min) * factor,
    invert: (coordinate) => domain.min + (coordinate - start) / factor,
  };
}

/** The multiples of 1, 2 or 5 times a power of ten that divide `domain` into few enough steps. */
export function computeTickValues({ min, max }: Range, maxStepCount: number): number[] {
  const minStep = (max - min) / maxStepCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return range(Math.ceil(min / step), Math.floor(max / step) + 1).map((index) => index * step);
}
