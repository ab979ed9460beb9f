import { z } from 'zod';

import { createQuantitySchema } from '@/lib/link/schema';

export const settingsSchema = z.object({
  coordFormat: z.enum(['dd', 'dms']),
  distUnit: z.enum(['km', 'mi']),
  heightUnit: z.enum(['m', 'ft']),
  appearance: z.enum(['system', 'light', 'dark']),
  curvatureOn: z.boolean(),
  kFactor: createQuantitySchema('kFactor'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DisplaySettings = Pick<Settings, 'coordFormat' | 'distUnit' | 'heightUnit'>;
export type CalculationSettings = Pick<Settings, 'curvatureOn' | 'kFactor'>;

export const DEFAULT_SETTINGS: Settings = {
  coordFormat: 'dd',
  distUnit: 'km',
  heightUnit: 'm',
  appearance: 'system',
  curvatureOn: true,
  kFactor: 4 / 3,
};
