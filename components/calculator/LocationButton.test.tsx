import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '@/test/fakes/sensors';
import { createFakeServices } from '@/test/fakes/services';
import { advanceTime, renderApp } from '@/test/renderApp';
import { fillFields } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

/** The fake's default fix is 10.77652, 106.70098 with an accuracy of 6 m. */
async function requestLocation(location = createFakeLocation()) {
  const app = await renderApp({ services: { ...createFakeServices(), location } });
  await pressControl('button', 'Use my location for site A');
  await advanceTime(0);
  return app;
}

test('a fix fills in both coordinates', async () => {
  await requestLocation();

  expect(screen.getByLabelText('Site A latitude')).toHaveDisplayValue('10.77652');
  expect(screen.getByLabelText('Site A longitude')).toHaveDisplayValue('106.70098');
});

test('the button says that it is waiting for a fix', async () => {
  await requestLocation(createFakeLocation({ position: null }));

  expect(screen.getByText('Finding your position…')).toBeVisible();
});

test('no fix within 15 s shows an error', async () => {
  await requestLocation(createFakeLocation({ position: null }));

  await advanceTime(15_000);

  expect(screen.getByText('No position after 15 seconds')).toBeVisible();
});

test('location services that are off are named as the cause', async () => {
  await requestLocation(createFakeLocation({ isEnabled: false }));

  expect(screen.getByText('Location is switched off on this device')).toBeVisible();
});

test('"Open settings" opens the system settings', async () => {
  const { services } = await requestLocation(createFakeLocation({ promptResponse: 'denied' }));

  await pressControl('button', 'Open settings');

  expect(services.location.openSettings).toHaveBeenCalledTimes(1);
});

test('a fix worse than 50 m is accepted with a warning', async () => {
  await requestLocation(createFakeLocation({ accuracyM: 120 }));

  expect(screen.getByLabelText('Site A latitude')).toHaveDisplayValue('10.77652');
  expect(screen.getByText('Rough position: ±120 m')).toBeVisible();
});

test('a late fix does not replace coordinates typed during the wait', async () => {
  await requestLocation(createFakeLocation({ fixDelayMs: 5000 }));

  await fillFields({ 'Site A latitude': '47.42' });
  await advanceTime(5000);

  expect(screen.getByLabelText('Site A latitude')).toHaveDisplayValue('47.42');
});

test.each(['New link', 'Swap sites'])(
  'a fix that arrives after "%s" is discarded',
  async (name) => {
    await requestLocation(createFakeLocation({ fixDelayMs: 5000 }));

    await pressControl('button', 'Link actions');
    await pressControl('menuitem', name);
    await advanceTime(5000);

    expect(screen.getByLabelText('Site A latitude')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Site B latitude')).toHaveDisplayValue('');
  },
);

test('the shared text of a fix has its accuracy', async () => {
  const { services } = await requestLocation();

  await pressControl('button', 'Share site A');

  expect(services.share.shareText).toHaveBeenCalledWith('Site A: 10.77652, 106.70098 (±6 m)');
});

test('an edit removes the accuracy from the shared text', async () => {
  const { services } = await requestLocation();
  await fillFields({ 'Site A latitude': '−33.8688' });

  await pressControl('button', 'Share site A');

  expect(services.share.shareText).toHaveBeenCalledWith('Site A: -33.86880, 106.70098');
});
