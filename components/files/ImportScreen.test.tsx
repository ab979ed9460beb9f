import { fireEvent, screen } from '@testing-library/react-native';

import {
  createCandidatesCsv,
  createKml,
  createWorkbook,
  createZip,
  SITE_SHEET,
  SURVEY_SHEET,
} from '@/test/fixtures/files';
import { createLinkContent, createLinkContents } from '@/test/fixtures/links';
import { renderApp } from '@/test/renderApp';
import { renderImportPreview } from '@/test/steps/files';
import { pressControl, readStoredLinks, seedLinks } from '@/test/steps/links';

async function readStoredNames(services: Parameters<typeof readStoredLinks>[0]) {
  return (await readStoredLinks(services)).map((link) => link.name).sort();
}

describe('a sheet of links', () => {
  test('previews links, defaults and the rejected row, and stores nothing', async () => {
    const { services } = await renderImportPreview(SURVEY_SHEET);

    expect(
      screen.getByRole('checkbox', { name: /^Trunk, 12.19 km · 18.7 GHz, Heights 30.48 m/ }),
    ).toBeChecked();
    expect(screen.getByText(/transmit power 20\sdBm/)).toBeOnTheScreen();
    expect(
      screen.getByText('Row 4: Longitude A is “-184,16667”. Must be −180 to 180.'),
    ).toBeOnTheScreen();
    expect(await readStoredNames(services)).toEqual([]);
  });

  test('stores the selected links and returns to Links', async () => {
    const { services, getPathname } = await renderImportPreview(SURVEY_SHEET);

    await pressControl('checkbox', /^Trunk/);
    await pressControl('button', 'Import 1 link');

    expect(await readStoredNames(services)).toEqual(['Ridge – Yard']);
    expect(getPathname()).toBe('/links');
  });

  test('lists a link that is already saved beside the rejected rows', async () => {
    await renderImportPreview(
      'Lat A,Long A,Lat B,Long B\n0,0,0,0.1\n0,0,0,',
      seedLinks([createLinkContent()]),
    );
    expect(screen.getByText('No new links to import')).toBeOnTheScreen();

    await pressControl('button', 'See why');

    expect(screen.getByText('Already saved as “Hill–Tower”.')).toBeOnTheScreen();
    expect(screen.getByText('Longitude B is missing.')).toBeOnTheScreen();
  });

  test('keeps the preview open when the storage fails', async () => {
    const { services } = await renderImportPreview(SURVEY_SHEET);
    services.storage.failures.write = true;

    await pressControl('button', 'Import 2 links');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 links' })).toBeEnabled();
  });

  test('allows only as many links as fit under the limit', async () => {
    await renderImportPreview(SURVEY_SHEET, seedLinks(createLinkContents(499)));
    expect(screen.getByText('Room for 1 more link')).toBeOnTheScreen();

    await pressControl('checkbox', /^Ridge – Yard/);
    expect(screen.getByRole('button', { name: 'Import 1 link' })).toBeEnabled();
    await pressControl('checkbox', /^Trunk/);

    expect(screen.getByRole('button', { name: 'Import 2 links' })).toBeDisabled();
    expect(screen.getByText('That is 1 over the limit of 500 links.')).toBeOnTheScreen();
  });

  test('selects the matches of a search', async () => {
    await renderImportPreview(createCandidatesCsv(600));

    fireEvent.changeText(screen.getByLabelText('Search this file'), 'candidate 599');
    await pressControl('button', 'Select all');

    expect(screen.getByRole('checkbox', { name: /^Ridge – Candidate 599/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Import 1 link' })).toBeEnabled();
  });
});

test('links the first site picked to each of the others', async () => {
  const { services } = await renderImportPreview(SITE_SHEET);

  for (const name of [/^Mill/, /^Ridge/, /^Water tower/]) await pressControl('checkbox', name);
  await pressControl('button', 'Review 2 links');
  await pressControl('button', 'Import 2 links');

  expect(await readStoredNames(services)).toEqual(['Mill – Ridge', 'Mill – Water tower']);
});

test('offers the lines and the points of a KMZ file', async () => {
  const kml = createKml(`
    <Placemark><name>Crête</name><Point><coordinates>0,0</coordinates></Point></Placemark>
    <Placemark><LineString><coordinates>0,0 0.1,0</coordinates></LineString></Placemark>`);
  await renderImportPreview(createZip({ 'doc.kml': kml }));

  expect(screen.getByRole('checkbox', { name: /^Crête – Site B, 11.12 km/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Sites' })).toBeOnTheScreen();
});

describe('column mapping', () => {
  test('asks for a coordinate column that it cannot find', async () => {
    await renderImportPreview('Lat A,Long A,Lat B,Ost\n0,0,0,0.1');
    expect(screen.getByText(/^No column found for Longitude B\./)).toBeOnTheScreen();

    await pressControl('button', /^Ost/);
    await pressControl('button', /^Holds/);
    await pressControl('menuitem', 'Longitude');
    await pressControl('radio', 'Site B');
    await pressControl('button', 'Apply');
    await pressControl('button', 'Review 1 link');

    expect(screen.getByRole('checkbox', { name: /11.12 km/ })).toBeChecked();
  });

  test('warns of an assumed unit until the user sets it, and keeps the picked sites', async () => {
    await renderImportPreview('Name,Lat,Long,Height\nHill,0,0,100\nQuay,0,0.1,100');
    await pressControl('checkbox', /^Hill/);
    await pressControl('button', 'Link to all');
    await pressControl('button', 'Review 1 link');

    await pressControl('button', 'Change units');
    await pressControl('button', /^Height/);
    await pressControl('radio', 'ft');
    await pressControl('button', 'Apply');
    await pressControl('radio', 'Links');

    expect(screen.getByText('Heights 30.48 m and 30.48 m')).toBeOnTheScreen();
    expect(screen.queryByText('Metres assumed')).not.toBeOnTheScreen();
  });

  test('opens the first sheet of a workbook that has coordinates', async () => {
    await renderImportPreview(
      createWorkbook({
        Cover: [['Survey'], ['Revision', 2]],
        Masts: [
          ['Name', 'Lat', 'Long'],
          ['Mill', 47.5, 3],
        ],
      }),
    );

    expect(await screen.findByRole('button', { name: 'Sheet, Masts' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Mill/ })).toBeOnTheScreen();
  });
});

describe('a file that cannot be used', () => {
  test('names the cause', async () => {
    await renderImportPreview(Buffer.from('Crête,47.5,3', 'latin1'));
    expect(screen.getByText(/^The file is not UTF-8 text/)).toBeOnTheScreen();
  });

  test('says so when the system cannot open it', async () => {
    const { services } = await renderApp({ initialUrl: '/import' });
    services.files.pickFile.mockRejectedValueOnce(new Error('The provider is offline.'));

    await pressControl('button', 'Choose a file');

    expect(screen.getByText(/^The file could not be opened/)).toBeOnTheScreen();
  });
});
