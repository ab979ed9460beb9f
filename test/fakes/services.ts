import { jest } from '@jest/globals';

import { GoogleMapView } from '@/components/map/GoogleMapView';
import type { Services } from '@/context/services';
import type { ClipboardService } from '@/lib/device/clipboard';
import type { FileService } from '@/lib/device/files';
import type { Haptics } from '@/lib/device/haptics';
import type { ShareService } from '@/lib/device/share';
import { createFakeApi } from '@/test/fakeApi';
import { createFakeAppState, createFakeNetwork } from '@/test/fakes/monitors';
import { createFakeCompass, createFakeLocation } from '@/test/fakes/sensors';
import {
  createFakeFileStorage,
  createFakeStorage,
  createFakeTokenStore,
} from '@/test/fakes/storage';

function createFakeFiles() {
  const pickFile = jest.fn<FileService['pickFile']>(async () => null);
  return {
    pickFile,
    shareFile: jest.fn<FileService['shareFile']>(async () => {}),
    sharePdf: jest.fn<FileService['sharePdf']>(async () => {}),
    /** Makes the user choose this file at the next pick. Otherwise the pick is canceled. */
    queuePickedFile: (name: string, content: string | Uint8Array) => {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      pickFile.mockResolvedValueOnce({
        name,
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
      });
    },
  };
}

function createFakeKeepAwake() {
  let lockCount = 0;
  return {
    acquireLock: () => {
      lockCount += 1;
      return () => void (lockCount -= 1);
    },
    getLockCount: () => lockCount,
  };
}

/** One device. Pass `createFakeApi(otherDevice.api.server)` to share a server between two. */
export function createFakeServices(api = createFakeApi()) {
  const services = {
    api,
    linkNotifier: api.linkNotifier,
    storage: createFakeStorage(),
    profileFiles: createFakeFileStorage(),
    tokenStore: createFakeTokenStore(),
    location: createFakeLocation(),
    compass: createFakeCompass(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    share: { shareText: jest.fn<ShareService['shareText']>(async () => {}) },
    clipboard: { readText: jest.fn<ClipboardService['readText']>(async () => '') },
    files: createFakeFiles(),
    haptics: { playFeedback: jest.fn<Haptics['playFeedback']>() },
    keepAwake: createFakeKeepAwake(),
    MapView: GoogleMapView as Services['MapView'],
  };
  return services satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
