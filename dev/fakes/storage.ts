import type { TokenStore } from '@/lib/device/tokenStore';
import type { FileStorage } from '@/lib/storage/fileStorage';

const TOKEN_KEY = 'preview.accessToken';

export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** Uses the Cache API, because 500 profiles exceed the quota of `localStorage`. */
export function createBrowserFileStorage(cacheName: string): FileStorage {
  const cache = caches.open(cacheName);
  const toPath = (fileName: string): string => `/${encodeURIComponent(fileName)}`;

  return {
    listFileNames: async () => {
      const requests = await (await cache).keys();
      return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
    },
    readFile: async (fileName) => {
      const response = await (await cache).match(toPath(fileName));
      return response ? response.text() : null;
    },
    writeFile: async (fileName, text) => (await cache).put(toPath(fileName), new Response(text)),
    removeFile: async (fileName) => {
      await (await cache).delete(toPath(fileName));
    },
  };
}
