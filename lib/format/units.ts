import type { DisplaySettings } from '@/lib/settings/settings';

export const METERS_PER_HEIGHT_UNIT: Record<DisplaySettings['heightUnit'], number> = {
  m: 1,
  ft: 0.3048,
};

export const KILOMETERS_PER_DISTANCE_UNIT: Record<DisplaySettings['distUnit'], number> = {
  km: 1,
  mi: 1.609344,
};

export const HEIGHT_UNIT_SPELLINGS = {
  m: ['m', 'metre', 'metres', 'meter', 'meters'],
  ft: ['ft', 'foot', 'feet', "'", '’', '′'],
};

export const DISTANCE_UNIT_SPELLINGS = { km: ['km'], mi: ['mi', 'mile', 'miles'] };
