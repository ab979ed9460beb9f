import { z } from 'zod';

import { numberEntrySchema } from '@/lib/input/numberEntry';

import { linkPlanSchema, siteSchema } from './schema';

const draftSiteSchema = siteSchema.extend({
  lat: numberEntrySchema,
  lng: numberEntrySchema,
  groundElevM: numberEntrySchema,
  antennaHeightM: numberEntrySchema,
  antennaDiameterM: numberEntrySchema,
  efficiencyPct: numberEntrySchema,
  datasheetGain: siteSchema.shape.datasheetGain
    .unwrap()
    .extend({ gainDbi: numberEntrySchema })
    .optional(),
});

export const draftPlanSchema = z.object({
  ...linkPlanSchema.shape,
  siteA: draftSiteSchema,
  siteB: draftSiteSchema,
  freqGHz: numberEntrySchema,
  txPowerDbm: numberEntrySchema,
  extraLossDb: numberEntrySchema,
  clearanceMarginM: numberEntrySchema,
  clutterHeightM: numberEntrySchema,
  rxThresholdDbm: numberEntrySchema,
  targetAvailabilityPct: numberEntrySchema,
  manualClimate: z
    .object({
      rainRateMmH: numberEntrySchema,
      refractivityGradient: numberEntrySchema,
      terrainRoughnessM: numberEntrySchema,
    })
    .optional(),
});

export type DraftSite = z.infer<typeof draftSiteSchema>;

/** A plan whose numeric fields may be empty or invalid. Every `LinkPlan` is also a `DraftPlan`. */
export type DraftPlan = z.infer<typeof draftPlanSchema>;
