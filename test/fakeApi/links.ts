import type { LinkEntry } from '@/lib/api/types';
import { createEmitter } from '@/test/fakes/emitter';

import { createFailure, createRejection, createSuccess } from './results';

const MAX_LIVE_LINK_COUNT = 500;
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export type FakeLinkTable = ReturnType<typeof createFakeLinkTable>;

/** The links of one account. */
export function createFakeLinkTable(getTimeMs: () => number) {
  const rows = new Map<string, { entry: LinkEntry; changedAtMs: number }>();
  const changes = createEmitter<void>();
  let cursorMs = 0;

  function getLiveLinks() {
    return [...rows.values()].flatMap(({ entry }) => ('name' in entry ? [entry] : []));
  }

  function getChanges(since: string | null) {
    const sinceMs = since === null ? 0 : Date.parse(since);
    const changedRows = [...rows.values()].filter((row) => row.changedAtMs > sinceMs);
    const cursor = new Date(cursorMs).toISOString();
    return createSuccess({ links: changedRows.map((row) => row.entry), cursor });
  }

  function writeEntry(entry: LinkEntry, baseUpdatedAt: string) {
    const updatedAtMs = Date.parse(entry.updatedAt);
    if (updatedAtMs > getTimeMs() + MAX_CLOCK_SKEW_MS) {
      return createFailure({ kind: 'clockAhead', serverTime: new Date(getTimeMs()).toISOString() });
    }
    const stored = rows.get(entry.id)?.entry;
    if (stored && stored.updatedAt !== baseUpdatedAt) return createSuccess(stored);
    if (stored && Date.parse(stored.updatedAt) >= updatedAtMs) return createSuccess(stored);

    const isCreation = entry.deletedAt === null && stored?.deletedAt !== null;
    if (isCreation && getLiveLinks().length >= MAX_LIVE_LINK_COUNT) {
      return createRejection('link_limit_reached');
    }
    cursorMs = Math.max(getTimeMs(), cursorMs + 1);
    rows.set(entry.id, { entry, changedAtMs: cursorMs });
    changes.emit();
    return createSuccess(entry);
  }

  return { getLiveLinks, getChanges, writeEntry, subscribe: changes.subscribe };
}
