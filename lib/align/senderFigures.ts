import { z } from 'zod';

import { MAX_LINK_COUNT } from '@/lib/link/limits';
import { computeLinkResults } from '@/lib/link/results';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { loadPersistedStore, type PersistedStore } from '@/lib/storage/persistedStore';

import { type Handoff, handoffSchema } from './handoff';
import { computePlanChecksum } from './planChecksum';

const senderFiguresSchema = handoffSchema
  .pick({ calculationSettings: true, expectedLevel: true })
  .extend({
    planChecksum: z.number(),
    tiltADeg: z.number().nullable(),
    tiltBDeg: z.number().nullable(),
  });

/** The results that another crew sent. They apply to every plan with `planChecksum`. */
export type SenderFigures = z.infer<typeof senderFiguresSchema>;

/** Newest first. */
export type SenderFiguresStore = PersistedStore<SenderFigures[]>;

export function getSenderFigures(handoff: Handoff): SenderFigures {
  const { content, calculationSettings, expectedLevel } = handoff;
  const { siteA, siteB } = computeLinkResults(content, calculationSettings);
  return {
    planChecksum: computePlanChecksum(content),
    calculationSettings,
    expectedLevel,
    tiltADeg: siteA.tiltDeg,
    tiltBDeg: siteB.tiltDeg,
  };
}

export function loadSenderFiguresStore(storage: KeyValueStorage): Promise<SenderFiguresStore> {
  return loadPersistedStore({
    storage,
    key: 'senderFigures',
    schema: z.array(senderFiguresSchema),
    defaultValue: [],
  });
}

function omitFigures(list: SenderFigures[], planChecksum: number): SenderFigures[] {
  return list.filter((figures) => figures.planChecksum !== planChecksum);
}

export function addSenderFigures(store: SenderFiguresStore, figures: SenderFigures): void {
  store.setState(({ value }) => ({
    value: [figures, ...omitFigures(value, figures.planChecksum)].slice(0, MAX_LINK_COUNT),
  }));
}

export function removeSenderFigures(store: SenderFiguresStore, planChecksum: number): void {
  store.setState(({ value }) => ({ value: omitFigures(value, planChecksum) }));
}
