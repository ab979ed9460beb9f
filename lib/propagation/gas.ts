// Attenuation by atmospheric gases. Equation numbers refer to ITU-R P.676-13, Annex 1.
import sumBy from 'lodash/sumBy';

import { OXYGEN_LINES, type SpectralLine, WATER_VAPOR_LINES } from './gasLines';

interface Atmosphere {
  /** The barometric pressure less the partial pressure of water vapor. */
  dryPressureHpa: number;
  temperatureK: number;
  waterVaporDensityGm3: number;
}

interface LineParameters {
  freqGHz: number;
  dryPressureHpa: number;
  vaporPressureHpa: number;
  /** The inverse temperature 300/T. */
  theta: number;
}

/** Equation (4). */
function computeVaporPressureHpa(waterVaporDensityGm3: number, temperatureK: number): number {
  return (waterVaporDensityGm3 * temperatureK) / 216.7;
}

/** Equation (5). */
function computeLineShape(
  freqGHz: number,
  lineFreqGHz: number,
  widthGHz: number,
  correction: number,
): number {
  const computeTerm = (offsetGHz: number): number =>
    (widthGHz - correction * offsetGHz) / (offsetGHz ** 2 + widthGHz ** 2);
  const termSum = computeTerm(lineFreqGHz - freqGHz) + computeTerm(lineFreqGHz + freqGHz);
  return (freqGHz / lineFreqGHz) * termSum;
}

/** Equations (3), (6) and (7) for oxygen. */
function computeOxygenLineTerm(
  [lineFreqGHz, a1, a2, a3, a4, a5, a6]: SpectralLine,
  { freqGHz, dryPressureHpa, vaporPressureHpa, theta }: LineParameters,
): number {
  const strength = a1 * 1e-7 * dryPressureHpa * theta ** 3 * Math.exp(a2 * (1 - theta));
  const pressureWidthGHz =
    a3 * 1e-4 * (dryPressureHpa * theta ** (0.8 - a4) + 1.1 * vaporPressureHpa * theta);
  const widthGHz = Math.sqrt(pressureWidthGHz ** 2 + 2.25e-6);
  const correction = (a5 + a6 * theta) * 1e-4 * (dryPressureHpa + vaporPressureHpa) * theta ** 0.8;
  return strength * computeLineShape(freqGHz, lineFreqGHz, widthGHz, correction);
}

/** Equations (3), (6) and (7) for water vapor. */
function computeWaterVaporLineTerm(
  [lineFreqGHz, b1, b2, b3, b4, b5, b6]: SpectralLine,
  { freqGHz, dryPressureHpa, vaporPressureHpa, theta }: LineParameters,
): number {
  const strength = b1 * 0.1 * vaporPressureHpa * theta ** 3.5 * Math.exp(b2 * (1 - theta));
  const pressureWidthGHz =
    b3 * 1e-4 * (dryPressureHpa * theta ** b4 + b5 * vaporPressureHpa * theta ** b6);
  const dopplerTerm = (2.1316e-12 * lineFreqGHz ** 2) / theta;
  const widthGHz =
    0.535 * pressureWidthGHz + Math.sqrt(0.217 * pressureWidthGHz ** 2 + dopplerTerm);
  return strength * computeLineShape(freqGHz, lineFreqGHz, widthGHz, 0);
}

/** Equations (8) and (9). */
function computeDryContinuumTerm(parameters: LineParameters): number {
  const { freqGHz, dryPressureHpa, vaporPressureHpa, theta } = parameters;
  const widthGHz = 5.6e-4 * (dryPressureHpa + vaporPressureHpa) * theta ** 0.8;
  const debyeTerm = 6.14e-5 / (widthGHz * (1 + (freqGHz / widthGHz) ** 2));
  const nitrogenTerm = (1.4e-12 * dryPressureHpa * theta ** 1.5) / (1 + 1.9e-5 * freqGHz ** 1.5);
  return freqGHz * dryPressureHpa * theta ** 2 * (debyeTerm + nitrogenTerm);
}

/** Dry air plus water vapor, line by line: equations (1) and (2). Valid from 1 to 1000 GHz. */
export function computeGasAttenuationDbPerKm({
  freqGHz,
  dryPressureHpa,
  temperatureK,
  waterVaporDensityGm3,
}: Atmosphere & { freqGHz: number }): number {
  const vaporPressureHpa = computeVaporPressureHpa(waterVaporDensityGm3, temperatureK);
  const parameters = { freqGHz, dryPressureHpa, vaporPressureHpa, theta: 300 / temperatureK };
  const imaginaryRefractivity =
    sumBy(OXYGEN_LINES, (line) => computeOxygenLineTerm(line, parameters)) +
    sumBy(WATER_VAPOR_LINES, (line) => computeWaterVaporLineTerm(line, parameters)) +
    computeDryContinuumTerm(parameters);
  return 0.182 * freqGHz * imaginaryRefractivity;
}

/**
 * The mean annual global reference atmosphere of ITU-R P.835, below 11 km. Geopotential height is
 * taken as `elevationM`, from which it differs by at most 13 m at the highest valid site.
 */
export function computeStandardAtmosphere(elevationM: number): Atmosphere {
  const elevationKm = elevationM / 1000;
  const temperatureK = 288.15 - 6.5 * elevationKm;
  const totalPressureHpa = 1013.25 * (temperatureK / 288.15) ** (34.1632 / 6.5);
  const waterVaporDensityGm3 = 7.5 * Math.exp(-elevationKm / 2);
  return {
    dryPressureHpa: totalPressureHpa - computeVaporPressureHpa(waterVaporDensityGm3, temperatureK),
    temperatureK,
    waterVaporDensityGm3,
  };
}
