import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, createOfflineServices } from '@/test/fakes/services';
import { renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

const RAIN_RATE_LABEL = 'Rain rate R0.01';

async function openRadioFields(services = createFakeServices()) {
  await renderApp({ services });
  await fillFields(TEN_KILOMETER_SITES);
  await waitForTerrain();
  await pressControl('button', 'More for the radio');
}

test('a typed rain rate survives the fetch for another position, until it is reset', async () => {
  await openRadioFields();

  await fillFields({ [RAIN_RATE_LABEL]: '95', 'Site B longitude': '0.1' });
  await waitForTerrain();
  expect(screen.getByLabelText(RAIN_RATE_LABEL)).toHaveDisplayValue('95');

  await pressControl('button', 'Use ITU map values');
  expect(screen.getByLabelText(RAIN_RATE_LABEL)).toHaveDisplayValue('42');
});

test('a cleared climate field stays empty during the edit and is automatic again after it', async () => {
  await openRadioFields();

  fireEvent.changeText(screen.getByLabelText(RAIN_RATE_LABEL), '');
  expect(screen.getByLabelText(RAIN_RATE_LABEL)).toHaveDisplayValue('');

  fireEvent(screen.getByLabelText(RAIN_RATE_LABEL), 'blur');
  expect(screen.getByLabelText(RAIN_RATE_LABEL)).toHaveDisplayValue('42');
});

test('offline, the climate fields are empty and ask for values', async () => {
  const services = createOfflineServices();

  await openRadioFields(services);

  expect(screen.getByLabelText(RAIN_RATE_LABEL)).toHaveDisplayValue('');
  expect(screen.getByText('Climate unavailable — enter manually')).toBeVisible();
});
