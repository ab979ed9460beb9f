const SPEED_OF_LIGHT_M_PER_S = 299_792_458;

function computeWavelengthM(freqGHz: number): number {
  return SPEED_OF_LIGHT_M_PER_S / (freqGHz * 1e9);
}

/** Gain of a circular aperture: 10·log10(η·(π·D/λ)²). */
export function computeAntennaGainDbi(
  diameterM: number,
  efficiencyPct: number,
  freqGHz: number,
): number {
  const apertureRatio = (Math.PI * diameterM) / computeWavelengthM(freqGHz);
  return 10 * Math.log10((efficiencyPct / 100) * apertureRatio ** 2);
}

/** Half-power beamwidth of a parabolic antenna: 70·λ/D. */
export function computeBeamwidthDeg(diameterM: number, freqGHz: number): number {
  return (70 * computeWavelengthM(freqGHz)) / diameterM;
}

/** The distance 2·D²/λ beyond which gain and free-space loss apply. */
export function computeFarFieldDistanceM(diameterM: number, freqGHz: number): number {
  return (2 * diameterM ** 2) / computeWavelengthM(freqGHz);
}
