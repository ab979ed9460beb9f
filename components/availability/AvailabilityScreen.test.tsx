import { screen } from '@testing-library/react-native';

import { createFakeServices, createServicesWithTerrain } from '@/test/fakes/services';
import { advanceTime, renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

// The 10 km link expects −41.14 dBm: −40.60 dBm in free space, less 0.54 dB of gases.
async function openAvailability(services = createFakeServices(), textsByLabel = {}) {
  await renderApp({ services });
  await fillFields({ ...TEN_KILOMETER_SITES, ...textsByLabel });
  await waitForTerrain();
  await pressControl('button', /^Availability/);
}

async function enterThreshold(text: string) {
  await fillFields({ 'Receiver threshold': text });
  await advanceTime(200);
}

test('without sites, the screen leads back to the Calculator', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/availability' });

  await pressControl('button', 'Open the Calculator');

  expect(getPathname()).toBe('/');
});

test('asks for a threshold, then shows the margin and the availability against the target', async () => {
  await openAvailability();
  expect(screen.getByLabelText('Annual availability: —')).toBeVisible();

  await enterThreshold('-65');

  expect(screen.getByLabelText('Fade margin: 23.9 dB')).toBeVisible();
  // By ITU-R P.530-17, rain exceeds 24.1 dB for 0.01 % of the year on this path.
  expect(screen.getByLabelText(/^Annual availability: 99\.98\d%$/)).toBeVisible();
  expect(screen.getByText('Below 99.99%')).toBeVisible();
});

test('applying a suggestion meets the target, and Undo restores the link', async () => {
  await openAvailability();
  await enterThreshold('-65');

  await pressControl('button', 'Apply: 0.9 m antennas at both ends');
  await advanceTime(200);
  expect(screen.getByText('Meets 99.99%')).toBeVisible();
  expect(screen.queryByText('Ways to reach 99.99%')).toBeNull();

  await pressControl('button', 'Undo');
  expect(screen.getByLabelText('Fade margin: 23.9 dB')).toBeVisible();
});

test('choosing twice the diameter in the comparison adds 12 dB of margin', async () => {
  await openAvailability();
  await enterThreshold('-65');

  await pressControl('radio', /^1\.2 m antennas, Gain 44\.5 dBi/);

  expect(screen.getByLabelText('Fade margin: 35.9 dB')).toBeVisible();
});

test('a margin beyond the range of the rain method gives a bound', async () => {
  await openAvailability();

  await enterThreshold('-100');

  expect(screen.getByLabelText('Annual availability: at least 99.998%')).toBeVisible();
  expect(screen.getByLabelText('Rain: ≤5.3 min/yr')).toBeVisible();
});

test('a negative margin has no availability', async () => {
  await openAvailability();

  await enterThreshold('-30');

  expect(screen.getByText('The link fails even in clear air')).toBeVisible();
  expect(screen.getByLabelText('Annual availability: —')).toBeVisible();
});

test('a blocked path has no availability', async () => {
  const services = createServicesWithTerrain(({ lng }) => (lng > 0.04 && lng < 0.05 ? 200 : 100));

  await openAvailability(services);

  expect(screen.getByText('The path is blocked')).toBeVisible();
  expect(screen.getByLabelText('Annual availability: —')).toBeVisible();
});

test('without the climate service, a figure appears only once the climate is typed', async () => {
  const services = createFakeServices();
  services.api.addFault({ method: 'getClimate', problem: { kind: 'unreachable' } });
  await openAvailability(services);
  await enterThreshold('-62.18');
  expect(screen.getByLabelText('Annual availability: —')).toBeVisible();

  await pressControl('button', 'Enter the climate');
  await fillFields({
    'Rain rate R0.01': '105,5145',
    'Refractivity dN1': '-300',
    'Terrain roughness': '100',
  });
  await pressControl('button', 'Done');

  // ITU-R Working Party 3M example: 21.04 dB is exceeded for 0.1 % of the year.
  expect(screen.getByLabelText('Rain: 526 min/yr')).toBeVisible();
});

test('with a gap in the terrain, the target is met only if the path is clear', async () => {
  const services = createServicesWithTerrain(({ lng }) => (lng > 0.04 && lng < 0.05 ? null : 100));
  await openAvailability(services);

  await enterThreshold('-80');

  expect(screen.getByText('Meets 99.99% if clear')).toBeVisible();
});

test.each([
  ['Loading the climate…', ['getClimate']],
  ['Loading terrain…', ['getElevation', 'getProfile']],
] as const)('shows "%s" until the response arrives', async (expectedTitle, methods) => {
  const services = createFakeServices();
  for (const method of methods) services.api.addFault({ method, delayMs: 3000 });
  await openAvailability(services);
  await enterThreshold('-80');
  expect(screen.getByText(expectedTitle)).toBeVisible();

  await advanceTime(3000);

  expect(await screen.findByText('Meets 99.99%')).toBeVisible();
});

test('without the terrain service, the screen asks for the ground elevations', async () => {
  const services = createFakeServices();
  services.api.addFault({ method: 'getElevation', problem: { kind: 'unreachable' } });
  services.api.addFault({ method: 'getProfile', problem: { kind: 'unreachable' } });
  await openAvailability(services);

  await enterThreshold('-80');

  expect(screen.getByText('Ground elevations missing')).toBeVisible();
  expect(screen.getByLabelText('Annual availability: —')).toBeVisible();
});

test('an invalid Calculator field is reported in place of a figure', async () => {
  await openAvailability(createFakeServices(), { 'Transmit power': '99' });

  expect(screen.getByText('A field is empty or not valid')).toBeVisible();
  expect(screen.getByLabelText('Annual availability: —')).toBeVisible();
});

test.each([
  ['The target is not valid', /^Threshold and target/, { 'Target availability': '100' }],
  ['A climate figure is not valid', /^Climate/, { 'Rain rate R0.01': '-1' }],
])('shows "%s" after its sheet is closed', async (expectedTitle, rowName, textsByLabel) => {
  await openAvailability();
  await enterThreshold('-80');

  await pressControl('button', rowName);
  await fillFields(textsByLabel);
  await pressControl('button', 'Done');

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('"Try again" loads a climate whose first request failed', async () => {
  const services = createFakeServices();
  services.api.addFault({ method: 'getClimate', times: 1, problem: { kind: 'unreachable' } });
  await openAvailability(services);
  await enterThreshold('-80');

  await pressControl('button', 'Try again');

  expect(await screen.findByText('Meets 99.99%')).toBeVisible();
});
