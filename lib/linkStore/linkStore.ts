import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LinkContent } from '@/lib/link/content';
import type { FetchedValues } from '@/lib/link/fetchedValues';
import type { Link } from '@/lib/link/schema';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { WriteResult } from '@/lib/storage/writeResult';
import { createSerialQueue } from '@/lib/util/serialQueue';

import { applyLinkChanges, listLinkChanges } from './linkDiff';
import {
  createLinks,
  deleteLink,
  fillFetchedValues,
  type SavedEdits,
  saveEdits,
  updateLink,
} from './linkEdits';
import { claimUnownedLinks } from './linkOwnership';
import type { LinkRecord, LinkVersion } from './linkRecord';
import { restoreLinks, type RestoreSummary } from './linkRestore';
import { LinkWriteError, loadLinkTable } from './linkTable';
import type { LinkTransaction } from './linkTransaction';

interface LinkState {
  records: readonly LinkRecord[];
  /** Records that stay in storage untouched because they cannot be read or validated. */
  unreadableCount: number;
  /** The number of the user's saves and deletes since loading. Sync runs when it changes. */
  editCount: number;
}

type Write<T> = Promise<WriteResult<T>>;
type Operation<T> = (transaction: LinkTransaction) => Promise<T>;

/** The saved links. Writes run one at a time, and the state shows only what storage holds. */
export interface LinkStore extends Omit<StoreApi<LinkState>, 'setState'> {
  /** Live links, the last edited first. */
  getLinks: () => readonly Link[];
  getLink: (id: string) => Link | null;

  createLink: (content: LinkContent) => Write<Link>;
  /** Creates all of the links or none. */
  createLinks: (contents: readonly LinkContent[]) => Write<Link[]>;
  /** `getContent` receives the version that is stored when the write runs. */
  updateLink: (id: string, getContent: (link: Link) => LinkContent) => Write<Link>;
  /** Saves `content`, an edit of `baseline`, without losing what was stored since `baseline`. */
  saveEdits: (baseline: Link, content: LinkContent) => Write<SavedEdits>;
  /** Adds backed-up links with their ids and times. Replaces nothing, and is safe to repeat. */
  restoreLinks: (versions: readonly LinkVersion[]) => Write<RestoreSummary>;
  deleteLink: (id: string) => Write<void>;
  /** Also replaces automatic elevations. Not an edit: `updatedAt` and `syncState` stay. */
  fillFetchedValues: (id: string, values: FetchedValues) => Write<void>;

  /** Queues every Local link for upload to the signed-in account. */
  claimUnownedLinks: () => Write<void>;
  /** Sets the account that owns the links saved from now on. */
  setOwnerId: (ownerId: string | null) => void;
  /** Record-level access, for sync. */
  runTransaction: <T>(operation: Operation<T>) => Write<T>;
}

export async function loadLinkStore(
  storage: KeyValueStorage,
  getTimeMs = (): number => Date.now(),
): Promise<LinkStore> {
  const table = await loadLinkTable(storage);
  const { setState, ...store } = createStore<LinkState>(() => ({
    records: table.getRecords(),
    unreadableCount: table.unreadableCount,
    editCount: 0,
  }));
  const enqueue = createSerialQueue();
  let links = applyLinkChanges([], listLinkChanges([], table.getRecords()));
  let ownerId: string | null = null;

  function publishRecords(): void {
    const previousRecords = store.getState().records;
    const records = table.getRecords();
    if (records === previousRecords) return;
    links = applyLinkChanges(links, listLinkChanges(previousRecords, records));
    setState({ records });
  }

  function runTransaction<T>(operation: Operation<T>): Write<T> {
    return enqueue(async () => {
      try {
        return { ok: true, value: await operation({ ...table, ownerId, timeMs: getTimeMs() }) };
      } catch (error) {
        if (error instanceof LinkWriteError) return { ok: false, error: error.reason };
        throw error;
      } finally {
        publishRecords();
      }
    });
  }

  async function runEdit<T>(operation: Operation<T>): Write<T> {
    const result = await runTransaction(operation);
    if (result.ok) setState(({ editCount }) => ({ editCount: editCount + 1 }));
    return result;
  }

  return {
    ...store,
    getLinks: () => links,
    getLink: (id) => links.find((link) => link.id === id) ?? null,
    createLink: (content) =>
      runEdit(async (transaction) => (await createLinks(transaction, [content]))[0]),
    createLinks: (contents) => runEdit((transaction) => createLinks(transaction, contents)),
    updateLink: (id, getContent) =>
      runEdit((transaction) => updateLink(transaction, id, getContent)),
    saveEdits: (baseline, content) =>
      runEdit((transaction) => saveEdits(transaction, baseline, content)),
    restoreLinks: (versions) => runEdit((transaction) => restoreLinks(transaction, versions)),
    deleteLink: (id) => runEdit((transaction) => deleteLink(transaction, id)),
    fillFetchedValues: (id, values) =>
      runTransaction((transaction) => fillFetchedValues(transaction, id, values)),
    claimUnownedLinks: () => runEdit(claimUnownedLinks),
    setOwnerId: (newOwnerId) => {
      ownerId = newOwnerId;
    },
    runTransaction,
  };
}
