import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { loadPersistedStore } from '@/lib/storage/persistedStore';

/** The user id that each address had at its last sign-in on this device. */
interface AccountHistory {
  getUserId: (email: string) => string | undefined;
  setUserId: (email: string, userId: string) => void;
}

/** The history outlasts a sign-out, so it holds no readable address. */
function hashEmail(email: string): string {
  return createNameBasedUuid(`mailto:${email}`, createNameBasedUuid.URL);
}

export async function loadAccountHistory(storage: KeyValueStorage): Promise<AccountHistory> {
  const store = await loadPersistedStore({
    storage,
    key: 'accountHistory',
    schema: z.record(z.string(), z.string()),
    defaultValue: {},
  });
  return {
    getUserId: (email) => store.getState().value[hashEmail(email)],
    setUserId: (email, userId) =>
      store.setState(({ value }) => ({ value: { ...value, [hashEmail(email)]: userId } })),
  };
}
