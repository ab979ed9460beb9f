import { createTerrainLoader } from '@/lib/links/terrainLoader';
import { loadLinkStore } from '@/lib/storage/linkStore';
import { createTerrainQueryClient } from '@/lib/terrain/queries';
import { createFakeApi } from '@/test/fakeApi';
import { createFakeFileStorage, createFakeStorage } from '@/test/fakes/storage';
import { changeSite, createLinkContent, createLinkContents } from '@/test/linkFixtures';
import { unwrapResult } from '@/test/unwrapResult';

function createDependencies() {
  return {
    api: createFakeApi(),
    storage: createFakeStorage(),
    profileFiles: createFakeFileStorage(),
  };
}

/** Needs fake timers. Pass an earlier result to start again on its storage, as at the next launch. */
export async function startTerrainLoader(dependencies = createDependencies()) {
  const { api, storage, profileFiles } = dependencies;
  const linkStore = await loadLinkStore(storage);
  const queryClient = createTerrainQueryClient();
  const loader = createTerrainLoader({ api, queryClient, linkStore, profileFiles });
  loader.start();
  await jest.advanceTimersByTimeAsync(10);

  async function addLinks(contents = [createLinkContent()]) {
    const links = await unwrapResult(linkStore.createLinks(contents));
    await jest.advanceTimersByTimeAsync(10);
    return links;
  }
  return { api, storage, profileFiles, linkStore, queryClient, loader, addLinks };
}

/** Links on different paths. */
export function createLinkBatch(count: number) {
  return createLinkContents(count).map((content, index) =>
    changeSite(content, 'B', { lng: 0.01 + index / 10_000 }),
  );
}
