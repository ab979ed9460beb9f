import { createFakeServices } from '@/test/fakes/services';
import { createPickedFile } from '@/test/fixtures/files';
import { advanceTime, renderApp } from '@/test/renderApp';

import { pressControl } from './links';

/** Starts the app on the import screen and picks a file with `content`. */
export async function renderImportPreview(
  content: string | Uint8Array,
  services = createFakeServices(),
) {
  const app = await renderApp({ initialUrl: '/import', services });
  services.files.pickFile.mockResolvedValueOnce(createPickedFile('survey', content));
  await pressControl('button', 'Choose a file');
  await advanceTime(100);
  return app;
}
