import { act, screen } from '@testing-library/react-native';

import { summarizeLinks } from '@/test/fixtures/devices';
import { createLinkContent } from '@/test/fixtures/links';
import { advanceTime, renderApp } from '@/test/renderApp';
import { createSignedInServices } from '@/test/steps/account';
import { fillFields } from '@/test/steps/calculator';
import { openLink, saveDraftAs, seedLinks } from '@/test/steps/links';

/** Opens a link in the Calculator that another device also holds. */
async function openSyncedLink() {
  const { services, cloud, tablet } = await createSignedInServices();
  const { id } = await tablet.createLink();
  await tablet.syncLinks();
  await renderApp({ services });
  await openLink('Hill–Tower');

  async function editOnTablet(freqGHz: number) {
    await advanceTime(1000);
    await tablet.editLink(id, { freqGHz });
    await act(tablet.syncLinks);
    await advanceTime(0);
  }

  return { services, cloud, editOnTablet };
}

test('a pulled change updates a Calculator without unsaved edits', async () => {
  const { editOnTablet } = await openSyncedLink();

  await editOnTablet(23);

  expect(screen.getByLabelText('Frequency')).toHaveDisplayValue('23');
});

test('a pulled change leaves unsaved edits alone, and saving them keeps it as a copy', async () => {
  const { cloud, editOnTablet } = await openSyncedLink();
  await fillFields({ Frequency: '11' });

  await editOnTablet(23);
  expect(screen.getByLabelText('Frequency')).toHaveDisplayValue('11');

  await saveDraftAs('Hill–Tower', 'Overwrite');
  expect(summarizeLinks(cloud.getLinks())).toEqual(['Hill–Tower: 11', 'Hill–Tower (conflict): 23']);
});

test('a conflict in a background sync is reported with the name of the copy', async () => {
  const { services, editOnTablet } = await openSyncedLink();
  services.api.setOnline(false);
  await fillFields({ Frequency: '11' });
  await saveDraftAs('Hill–Tower', 'Overwrite');
  await editOnTablet(23);

  services.api.setOnline(true);
  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText(/kept as “Hill–Tower \(conflict\)”/)).toBeOnTheScreen();
});

test('saving under the name of another account’s link creates a link of this account', async () => {
  const { services, cloud } = await createSignedInServices();
  const foreignLink = { ...createLinkContent({ name: 'Quarry' }), ownerId: 'other-user' };
  await renderApp({ services: seedLinks([createLinkContent(), foreignLink], services) });
  await openLink('Hill–Tower');

  await saveDraftAs('Quarry');

  expect(summarizeLinks(cloud.getLinks())).toEqual(['Quarry (2): 18']);
});

test('the profile of a pulled link is stored without opening the link', async () => {
  const { services, tablet } = await createSignedInServices();
  await renderApp({ services });

  await tablet.createLink();
  await act(tablet.syncLinks);
  await advanceTime(3000);

  expect(services.profileFiles.files.size).toBe(1);
  expect(services.api.countCalls('putLink')).toBe(0);
});
