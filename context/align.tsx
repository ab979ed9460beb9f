import { createContext, type PropsWithChildren, type ReactNode, useCallback, useMemo } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Alignment } from '@/lib/align/alignment';
import { computePlanChecksum } from '@/lib/align/planChecksum';
import {
  loadSenderFiguresStore,
  type SenderFigures,
  type SenderFiguresStore,
} from '@/lib/align/senderFigures';
import type { NumberEntry } from '@/lib/input/numberEntry';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { useDraft } from './draft';
import { useServices } from './services';
import { useAsyncInitialization } from './useAsyncInitialization';
import { useRequiredContext } from './useRequiredContext';

/** A measurement that is typed but not yet recorded. */
interface MeasurementInput {
  rxDbm: NumberEntry;
  note: string;
}

export const EMPTY_MEASUREMENT_INPUT: MeasurementInput = { rxDbm: null, note: '' };

interface AlignStores {
  senderFiguresStore: SenderFiguresStore;
  inputStore: StoreApi<Partial<Record<string, MeasurementInput>>>;
}

const AlignContext = createContext<AlignStores | null>(null);

async function loadStores(storage: KeyValueStorage): Promise<AlignStores> {
  return {
    senderFiguresStore: await loadSenderFiguresStore(storage),
    inputStore: createStore(() => ({})),
  };
}

export function AlignProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const stores = useAsyncInitialization(useCallback(() => loadStores(storage), [storage]));
  return stores && <AlignContext value={stores}>{children}</AlignContext>;
}

function useAlignStores(): AlignStores {
  return useRequiredContext(AlignContext, 'AlignProvider');
}

export function useSenderFiguresStore(): SenderFiguresStore {
  return useAlignStores().senderFiguresStore;
}

/** What another crew sent for the open link, for as long as its inputs are unchanged. */
export function useSenderFigures(): SenderFigures | null {
  const plan = useDraft((draft) => draft.plan);
  const planChecksum = useMemo(() => computePlanChecksum(plan), [plan]);
  return useStore(
    useSenderFiguresStore(),
    ({ value }) => value.find((figures) => figures.planChecksum === planChecksum) ?? null,
  );
}

/** The typed text of one end. It outlives the Align screen, which closes on the way to the Map. */
export function useMeasurementInput({
  position,
  trueAzimuthDeg,
}: Alignment): [MeasurementInput, (changes: Partial<MeasurementInput>) => void] {
  const { inputStore } = useAlignStores();
  // Unlike a site id, this key still names the same antenna after a swap or in another link.
  const key = [position.lat, position.lng, trueAzimuthDeg].join();

  function updateInput(changes: Partial<MeasurementInput>): void {
    inputStore.setState((inputs) => ({
      [key]: { ...EMPTY_MEASUREMENT_INPUT, ...inputs[key], ...changes },
    }));
  }

  return [useStore(inputStore, (inputs) => inputs[key] ?? EMPTY_MEASUREMENT_INPUT), updateInput];
}
