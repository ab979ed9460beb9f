import { z } from 'zod';

import {
  MAX_MEASUREMENT_COUNT,
  MAX_MODULATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OBSTACLE_COUNT,
  MAX_RADIO_MODE_COUNT,
  type Quantity,
  RANGES,
} from './limits';
import { hasMinimumLength, SITES_TOO_CLOSE_MESSAGE } from './sites';

export function createQuantitySchema(quantity: Quantity): z.ZodNumber {
  return z.number().min(RANGES[quantity].min).max(RANGES[quantity].max);
}

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

const timestampSchema = z.iso.datetime();

const coordinatesSchema = z.object({
  lat: createQuantitySchema('lat'),
  lng: createQuantitySchema('lng'),
});

/** A gain from a datasheet, with the diameter and frequency that it was typed for. */
const datasheetGainSchema = z.object({
  gainDbi: createQuantitySchema('gainDbi'),
  antennaDiameterM: createQuantitySchema('antennaDiameterM'),
  freqGHz: createQuantitySchema('freqGHz'),
});

const landmarkSchema = coordinatesSchema.extend({ name: nameSchema });

const measurementSchema = z.object({
  id: z.uuid(),
  measuredAt: timestampSchema,
  rxDbm: createQuantitySchema('measuredRxDbm'),
  /** The level that the plan predicted at `measuredAt`. */
  expectedRxDbm: z.number().nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
});

export const siteSchema = coordinatesSchema.extend({
  name: z.string().max(MAX_NAME_LENGTH),
  groundElevM: createQuantitySchema('groundElevM').nullable(),
  elevSource: z.enum(['auto', 'manual']),
  antennaHeightM: createQuantitySchema('antennaHeightM'),
  antennaDiameterM: createQuantitySchema('antennaDiameterM'),
  efficiencyPct: createQuantitySchema('efficiencyPct'),
  /** Present only while the coordinates are those of a GPS fix. */
  accuracyM: z.number().min(0).optional(),
  /** The site's position when its manual `groundElevM` was typed. */
  manualElevationPosition: coordinatesSchema.optional(),
  datasheetGain: datasheetGainSchema.optional(),
  landmark: landmarkSchema.optional(),
  /** Newest first. */
  measurements: z.array(measurementSchema).max(MAX_MEASUREMENT_COUNT).optional(),
});

const obstacleSchema = coordinatesSchema.extend({
  id: z.uuid(),
  kind: z.enum(['trees', 'building', 'other']),
  /** Above ground. */
  heightM: createQuantitySchema('obstacleHeightM'),
});

export const radioModeSchema = z.object({
  modulation: z.string().trim().min(1).max(MAX_MODULATION_LENGTH),
  capacityMbps: createQuantitySchema('capacityMbps'),
  rxThresholdDbm: createQuantitySchema('rxThresholdDbm'),
  maxTxPowerDbm: createQuantitySchema('txPowerDbm').optional(),
});

export const radioSchema = z.object({
  name: nameSchema,
  modes: z.array(radioModeSchema).min(1, 'Add at least one mode').max(MAX_RADIO_MODE_COUNT),
});

const climateSchema = z.object({
  /** R0.01 of ITU-R P.837. */
  rainRateMmH: createQuantitySchema('rainRateMmH'),
  /** dN1 of ITU-R P.453, in N-units/km. */
  refractivityGradient: createQuantitySchema('refractivityGradient'),
  /** sa of ITU-R P.530. */
  terrainRoughnessM: createQuantitySchema('terrainRoughnessM'),
});

/** The inputs of a link. An absent optional field takes its value from `PLAN_DEFAULTS`. */
export const linkPlanSchema = z
  .object({
    siteA: siteSchema,
    siteB: siteSchema,
    freqGHz: createQuantitySchema('freqGHz'),
    txPowerDbm: createQuantitySchema('txPowerDbm'),
    extraLossDb: createQuantitySchema('extraLossDb'),
    clearanceMarginM: createQuantitySchema('clearanceMarginM').optional(),
    clutterHeightM: createQuantitySchema('clutterHeightM').optional(),
    obstacles: z.array(obstacleSchema).max(MAX_OBSTACLE_COUNT).optional(),
    polarization: z.enum(['horizontal', 'vertical']).optional(),
    rxThresholdDbm: createQuantitySchema('rxThresholdDbm').optional(),
    targetAvailabilityPct: createQuantitySchema('targetAvailabilityPct').optional(),
    radio: radioSchema.optional(),
    /** The server's values for the path midpoint. */
    climate: climateSchema.optional(),
    /** Typed values, each of which takes precedence over the same key of `climate`. */
    manualClimate: climateSchema.partial().optional(),
    /** The path midpoint when `manualClimate` was typed. */
    manualClimatePosition: coordinatesSchema.optional(),
  })
  .refine(hasMinimumLength, { path: ['siteB', 'lat'], error: SITES_TOO_CLOSE_MESSAGE });

/** A saved link. */
export const linkSchema = linkPlanSchema.safeExtend({
  id: z.uuid(),
  ownerId: z.string().nullable(),
  name: nameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  syncState: z.enum(['local', 'pending', 'synced', 'deleted']),
  deletedAt: timestampSchema.nullable(),
});

export type Landmark = z.infer<typeof landmarkSchema>;
export type Measurement = z.infer<typeof measurementSchema>;
export type Site = z.infer<typeof siteSchema>;
export type Obstacle = z.infer<typeof obstacleSchema>;
export type RadioMode = z.infer<typeof radioModeSchema>;
export type Radio = z.infer<typeof radioSchema>;
export type Climate = z.infer<typeof climateSchema>;
export type LinkPlan = z.infer<typeof linkPlanSchema>;
export type Polarization = NonNullable<LinkPlan['polarization']>;
export type Link = z.infer<typeof linkSchema>;
