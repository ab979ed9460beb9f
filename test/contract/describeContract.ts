import { test } from '@playwright/test';

import { API_URL } from '@/dev/addresses';
import { type ApiClient, createApiClient } from '@/lib/api/client';
import { createLinkNotifier, type LinkNotifier } from '@/lib/api/linkNotifier';
import { setCloudEnabled } from '@/test/browser/cloudSwitch';
import { createUniqueEmail, readSignInCode } from '@/test/browser/mailbox';
import { createFakeApi } from '@/test/fakeApi';
import { unwrapResult } from '@/test/unwrapResult';

interface Backend {
  api: ApiClient;
  linkNotifier: LinkNotifier;
  readSignInCode: (email: string) => Promise<string>;
  setCloudEnabled: (isEnabled: boolean) => Promise<void>;
}

const BACKEND_FACTORIES = {
  fake: (): Backend => {
    const api = createFakeApi();
    return {
      api,
      linkNotifier: api.linkNotifier,
      readSignInCode: async (email) => api.server.accounts.getCode(email),
      setCloudEnabled: async (isEnabled) => void (api.server.config.cloudEnabledRemote = isEnabled),
    };
  },
  real: (): Backend => ({
    api: createApiClient({ baseUrl: API_URL }),
    linkNotifier: createLinkNotifier({ baseUrl: API_URL }),
    readSignInCode,
    setCloudEnabled,
  }),
};

function createContext(backend: Backend) {
  async function requestCode(email: string) {
    await unwrapResult(backend.api.requestCode(email));
    return backend.readSignInCode(email);
  }

  async function signIn(email = createUniqueEmail()) {
    return unwrapResult(backend.api.verifyCode(email, await requestCode(email)));
  }

  return { ...backend, requestCode, signIn };
}

/** Declares the same tests for the in-memory fake and for the real server. */
export function describeContract(
  declareTests: (context: ReturnType<typeof createContext>) => void,
) {
  for (const [name, createBackend] of Object.entries(BACKEND_FACTORIES)) {
    test.describe(`${name} server`, () => declareTests(createContext(createBackend())));
  }
}
