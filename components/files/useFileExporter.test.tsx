import { screen } from '@testing-library/react-native';

import { writeBackup } from '@/lib/files/backup';
import { loadLinkStore } from '@/lib/linkStore/linkStore';
import { loadRadioStore } from '@/lib/radios/radioStore';
import { createFakeServices } from '@/test/fakes/services';
import { summarizeLinks } from '@/test/fixtures/devices';
import { createDetailedLink, getValue } from '@/test/fixtures/files';
import { createLinkContent, createLinkContents } from '@/test/fixtures/links';
import { renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';
import { renderImportPreview } from '@/test/steps/files';
import { pressControl, readStoredLinks, seedLinks } from '@/test/steps/links';

function renderLinks(services = seedLinks(createLinkContents(2))) {
  return renderApp({ initialUrl: '/links', services });
}

test('shares a report of the unsaved link with its profile', async () => {
  const { services } = await renderApp();
  await fillFields(TEN_KILOMETER_SITES);
  await waitForTerrain();

  await pressControl('button', 'Link actions');
  await pressControl('menuitem', 'Export PDF report');

  expect(services.files.sharePdf).toHaveBeenCalledWith({
    fileName: 'Site A – Site B.pdf',
    html: expect.stringContaining('Path profile over 10.00 km'),
  });
});

test('asks for valid sites before it exports the open link', async () => {
  const { services } = await renderApp();

  await pressControl('button', 'Link actions');
  await pressControl('menuitem', 'Export CSV');

  expect(screen.getByText(/^Fill in both sites/)).toBeOnTheScreen();
  expect(services.files.shareFile).not.toHaveBeenCalled();
});

test('shares one saved link as KML', async () => {
  const { services } = await renderLinks();

  await pressControl('button', 'Actions for Link 2');
  await pressControl('menuitem', 'Export KML for Google Earth');

  expect(services.files.shareFile).toHaveBeenCalledWith({
    fileName: 'Link 2.kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    text: expect.stringContaining('<name>Link 2</name>'),
  });
});

test('reports a failure of the share sheet', async () => {
  const { services } = await renderLinks();
  services.files.shareFile.mockRejectedValueOnce(new Error('No space left on device.'));

  await pressControl('button', 'Import and export');
  await pressControl('menuitem', 'Export all as CSV');

  expect(screen.getByText(/^The file could not be shared/)).toBeOnTheScreen();
});

test('moves links and radios to another phone through a backup', async () => {
  const services = seedLinks(createLinkContents(2));
  await (await loadRadioStore(services.storage)).saveRadio(createDetailedLink().radio!);
  await renderLinks(services);
  await pressControl('button', 'Import and export');
  await pressControl('menuitem', 'Back up links and radios');
  screen.unmount();

  await renderImportPreview(services.files.shareFile.mock.calls[0][0].text);
  await pressControl('button', 'Restore backup');

  expect(screen.getByText('Restored 2 links and 1 radio')).toBeOnTheScreen();
});

test('keeps an edit that was made after the backup', async () => {
  const services = createFakeServices();
  const store = await loadLinkStore(services.storage);
  const link = getValue(await store.createLink(createLinkContent({ freqGHz: 18 })));
  await store.updateLink(link.id, (content) => ({ ...content, freqGHz: 23 }));

  await renderImportPreview(writeBackup([link], [], new Date()), services);
  await pressControl('button', 'Restore backup');

  expect(summarizeLinks(await readStoredLinks(services))).toEqual([
    'Hill–Tower: 23',
    'Hill–Tower (conflict): 18',
  ]);
});
