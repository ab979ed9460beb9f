// The power law for rain, γ = k·R^α in dB/km. Equation numbers refer to ITU-R P.838-3.
import sumBy from 'lodash/sumBy';

import { toRadians } from '@/lib/geo/angles';

interface CurveFit {
  gaussianTerms: readonly (readonly [amplitude: number, center: number, width: number])[];
  slope: number;
  intercept: number;
}

interface WaveParameters {
  freqGHz: number;
  pathElevationDeg: number;
  /** From the horizontal: 0° horizontal, 90° vertical, 45° circular. */
  polarizationTiltDeg: number;
}

/** Table 1. */
const LOG_K_HORIZONTAL: CurveFit = {
  gaussianTerms: [
    [-5.3398, -0.10008, 1.13098],
    [-0.35351, 1.2697, 0.454],
    [-0.23789, 0.86036, 0.15354],
    [-0.94158, 0.64552, 0.16817],
  ],
  slope: -0.18961,
  intercept: 0.71147,
};

/** Table 2. */
const LOG_K_VERTICAL: CurveFit = {
  gaussianTerms: [
    [-3.80595, 0.56934, 0.81061],
    [-3.44965, -0.22911, 0.51059],
    [-0.39902, 0.73042, 0.11899],
    [0.50167, 1.07319, 0.27195],
  ],
  slope: -0.16398,
  intercept: 0.63297,
};

/** Table 3. */
const ALPHA_HORIZONTAL: CurveFit = {
  gaussianTerms: [
    [-0.14318, 1.82442, -0.55187],
    [0.29591, 0.77564, 0.19822],
    [0.32177, 0.63773, 0.13164],
    [-5.3761, -0.9623, 1.47828],
    [16.1721, -3.2998, 3.4399],
  ],
  slope: 0.67849,
  intercept: -1.95537,
};

/** Table 4. */
const ALPHA_VERTICAL: CurveFit = {
  gaussianTerms: [
    [-0.07771, 2.3384, -0.76284],
    [0.56727, 0.95545, 0.54039],
    [-0.20238, 1.1452, 0.26809],
    [-48.2991, 0.791669, 0.116226],
    [48.5833, 0.791459, 0.116479],
  ],
  slope: -0.053739,
  intercept: 0.83433,
};

/** The right-hand side of equations (2) and (3). */
function evaluateFit({ gaussianTerms, slope, intercept }: CurveFit, freqGHz: number): number {
  const logFreq = Math.log10(freqGHz);
  const gaussianSum = sumBy(
    gaussianTerms,
    ([amplitude, center, width]) => amplitude * Math.exp(-(((logFreq - center) / width) ** 2)),
  );
  return gaussianSum + slope * logFreq + intercept;
}

/** Equations (4) and (5). Valid from 1 to 1000 GHz. */
export function computeRainCoefficients(wave: WaveParameters): { k: number; alpha: number } {
  const { freqGHz, pathElevationDeg, polarizationTiltDeg } = wave;
  const weight =
    Math.cos(toRadians(pathElevationDeg)) ** 2 * Math.cos(2 * toRadians(polarizationTiltDeg));
  const combinePolarizations = (horizontal: number, vertical: number): number =>
    (horizontal + vertical + (horizontal - vertical) * weight) / 2;

  const kHorizontal = 10 ** evaluateFit(LOG_K_HORIZONTAL, freqGHz);
  const kVertical = 10 ** evaluateFit(LOG_K_VERTICAL, freqGHz);
  const k = combinePolarizations(kHorizontal, kVertical);
  const weightedAlpha = combinePolarizations(
    kHorizontal * evaluateFit(ALPHA_HORIZONTAL, freqGHz),
    kVertical * evaluateFit(ALPHA_VERTICAL, freqGHz),
  );
  return { k, alpha: weightedAlpha / k };
}
