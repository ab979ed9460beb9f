interface Band {
  /** The frequency by which engineers name the band. */
  nominalGHz: number;
  minGHz: number;
  maxGHz: number;
}

/**
 * The common licensed point-to-point bands, highest first, after the channel arrangements of the
 * ITU-R F series and CEPT. The exact edges vary by country.
 */
const LICENSED_BANDS: readonly Band[] = [
  { nominalGHz: 80, minGHz: 71, maxGHz: 86 },
  { nominalGHz: 42, minGHz: 40.5, maxGHz: 43.5 },
  { nominalGHz: 38, minGHz: 37, maxGHz: 40 },
  { nominalGHz: 32, minGHz: 31.8, maxGHz: 33.4 },
  { nominalGHz: 28, minGHz: 27.5, maxGHz: 29.5 },
  { nominalGHz: 26, minGHz: 24.5, maxGHz: 26.5 },
  { nominalGHz: 23, minGHz: 21.2, maxGHz: 23.6 },
  { nominalGHz: 18, minGHz: 17.7, maxGHz: 19.7 },
  { nominalGHz: 15, minGHz: 14.4, maxGHz: 15.35 },
  { nominalGHz: 13, minGHz: 12.7, maxGHz: 13.25 },
  { nominalGHz: 11, minGHz: 10.7, maxGHz: 11.7 },
  { nominalGHz: 8, minGHz: 7.125, maxGHz: 8.5 },
  { nominalGHz: 6, minGHz: 5.925, maxGHz: 7.125 },
];

/** One antenna covers each of these. They are never suggested, since their power limits differ. */
const UNLICENSED_BANDS: readonly Band[] = [
  { nominalGHz: 60, minGHz: 57, maxGHz: 71 },
  { nominalGHz: 5, minGHz: 5.15, maxGHz: 5.925 },
];

const BANDS = [...LICENSED_BANDS, ...UNLICENSED_BANDS];

/** Outside the listed bands, frequencies within this ratio count as one band: 0.4 dB of gain. */
const MAX_UNLISTED_BAND_RATIO = 1.05;

function findBand(freqGHz: number): Band | undefined {
  return BANDS.find((band) => freqGHz >= band.minGHz && freqGHz <= band.maxGHz);
}

export function isSameBand(firstGHz: number, secondGHz: number): boolean {
  const firstBand = findBand(firstGHz);
  const secondBand = findBand(secondGHz);
  if (firstBand || secondBand) return firstBand === secondBand;
  return Math.max(firstGHz / secondGHz, secondGHz / firstGHz) <= MAX_UNLISTED_BAND_RATIO;
}

/** The nominal frequencies of the licensed bands wholly below `freqGHz`, nearest first. */
export function listLowerBandsGHz(freqGHz: number): number[] {
  return LICENSED_BANDS.filter((band) => band.maxGHz < freqGHz).map((band) => band.nominalGHz);
}
