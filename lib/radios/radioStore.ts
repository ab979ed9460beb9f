import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { v4 as createRandomUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createUniqueName } from '@/lib/link/names';
import { type Radio, radioSchema } from '@/lib/link/schema';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { decodeRecord, encodeRecord } from '@/lib/storage/record';
import type { WriteResult } from '@/lib/storage/writeResult';

export interface SavedRadio extends Radio {
  id: string;
}

interface RadioLibrary {
  /** Sorted by name. */
  radios: readonly SavedRadio[];
  /** Such records stay in storage untouched. */
  hasUnreadableRecords: boolean;
}

export interface RadioStore {
  library: StoreApi<RadioLibrary>;
  /** Replaces the radio that has `id`, or adds one without it. A taken name gets a number. */
  saveRadio: (radio: Radio, id?: string) => Promise<WriteResult<SavedRadio>>;
  deleteRadio: (id: string) => Promise<WriteResult<void>>;
  /** Adds those of `radios` that the library lacks, and resolves to their number. */
  restoreRadios: (radios: readonly Radio[]) => Promise<WriteResult<number>>;
}

const KEY_PREFIX = 'radio/';

const STORAGE_FAILURE = { ok: false, error: 'storageFailed' } as const;

/** A copy for a link to keep, without the library's id. */
export function copyRadio(radio: Radio): Radio {
  return radioSchema.parse(radio);
}

export function isSameRadio(first: Radio, second: Radio): boolean {
  return first.name === second.name && isEqual(first.modes, second.modes);
}

function sortByName(radios: readonly SavedRadio[]): SavedRadio[] {
  return sortBy(radios, (radio) => radio.name.toLowerCase());
}

async function readLibrary(storage: KeyValueStorage): Promise<RadioLibrary> {
  try {
    const keys = (await storage.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const radios = (await storage.readItems(keys)).flatMap((text, index) => {
      const radio = decodeRecord(text ?? '', radioSchema);
      return radio ? [{ ...radio, id: keys[index].slice(KEY_PREFIX.length) }] : [];
    });
    return { radios: sortByName(radios), hasUnreadableRecords: radios.length < keys.length };
  } catch {
    return { radios: [], hasUnreadableRecords: true };
  }
}

/** Whether `saved` is `radio`, possibly under the numbered name that an earlier restore gave it. */
function isRestoredCopy(saved: Radio, radio: Radio): boolean {
  // Numbering may have truncated the name.
  const nameStem = /^(.+) \(\d+\)$/.exec(saved.name)?.[1];
  const isNumberedCopy = nameStem !== undefined && radio.name.startsWith(nameStem);
  return (saved.name === radio.name || isNumberedCopy) && isEqual(saved.modes, radio.modes);
}

/** The library changes only after the storage has accepted the write. */
export async function loadRadioStore(storage: KeyValueStorage): Promise<RadioStore> {
  const initialLibrary = await readLibrary(storage);
  const library = createStore(() => initialLibrary);

  function listOtherRadios(id: string): SavedRadio[] {
    return library.getState().radios.filter((radio) => radio.id !== id);
  }

  async function saveRadio(
    radio: Radio,
    id: string = createRandomUuid(),
  ): Promise<WriteResult<SavedRadio>> {
    const otherNames = listOtherRadios(id).map((other) => other.name);
    const record = copyRadio({ ...radio, name: createUniqueName(radio.name, otherNames) });
    try {
      await storage.writeItem(KEY_PREFIX + id, encodeRecord(record));
    } catch {
      return STORAGE_FAILURE;
    }
    const savedRadio = { ...record, id };
    library.setState({ radios: sortByName([...listOtherRadios(id), savedRadio]) });
    return { ok: true, value: savedRadio };
  }

  async function deleteRadio(id: string): Promise<WriteResult<void>> {
    try {
      await storage.removeItem(KEY_PREFIX + id);
    } catch {
      return STORAGE_FAILURE;
    }
    library.setState({ radios: listOtherRadios(id) });
    return { ok: true, value: undefined };
  }

  async function restoreRadios(radios: readonly Radio[]): Promise<WriteResult<number>> {
    const missingRadios = radios.filter(
      (radio) => !library.getState().radios.some((saved) => isRestoredCopy(saved, radio)),
    );
    for (const radio of missingRadios) {
      const result = await saveRadio(radio);
      if (!result.ok) return result;
    }
    return { ok: true, value: missingRadios.length };
  }

  return { library, saveRadio, deleteRadio, restoreRadios };
}
