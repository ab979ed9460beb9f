import { screen } from '@testing-library/react-native';

import { MAX_MEASUREMENT_COUNT } from '@/lib/link/limits';
import { createOfflineServices, createServicesWithTerrain } from '@/test/fakes/services';
import { createLevelLink } from '@/test/fixtures/align';
import { addMeasurement, changeSite, createMeasurement } from '@/test/fixtures/links';
import { renderAlign } from '@/test/steps/align';
import { fillFields } from '@/test/steps/calculator';
import { pressControl, readStoredLinks } from '@/test/steps/links';

// 20 dBm + 2 × 38.48 dBi − 138.47 dB of free-space loss − 0.60 dB of gases (ITU-Rpy’s P.676 at 130 m).
const EXPECTED_RX_DBM = -42.11;

function getLevelField() {
  return screen.getByLabelText('Measured level');
}

test('the diagnosis follows the typed level', async () => {
  await renderAlign();

  for (const [text, title] of [
    ['-43.1', '1.0 dB low: aligned'],
    ['-50.1', '8.0 dB low: keep peaking'],
    ['-62.1', '20.0 dB low: probably a side lobe'],
    ['-37.1', '5.0 dB high: check the plan’s inputs'],
  ]) {
    await fillFields({ 'Measured level': text });
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

test('without a profile, a matching level says that the terrain is not checked', async () => {
  await renderAlign({ services: createOfflineServices() });

  await fillFields({ 'Measured level': '-43.1' });

  expect(screen.getByText('1.0 dB low: aligned, but terrain not checked')).toBeOnTheScreen();
});

test('behind a hill, a matching level says that the path is blocked', async () => {
  const services = createServicesWithTerrain(({ lng }) =>
    Math.abs(lng - 0.05) < 0.002 ? 140 : 100,
  );
  await renderAlign({ services });
  const [expectedText] = screen.getByLabelText(/^Expected on site/).props.children;

  await fillFields({ 'Measured level': expectedText });

  expect(screen.getByText('As expected: aligned, but the path is blocked')).toBeOnTheScreen();
});

test('a level without its minus is queried, and not recorded until it is corrected', async () => {
  const { services } = await renderAlign();

  await fillFields({ 'Measured level': '43.1' });
  await pressControl('button', 'Record at Hill');
  expect((await readStoredLinks(services))[0].siteA.measurements).toBeUndefined();

  await pressControl('button', 'Use −43.1 dBm');
  expect(getLevelField()).toHaveDisplayValue('−43.1');
});

test('each end keeps its own typed level', async () => {
  await renderAlign();
  await fillFields({ 'Measured level': '-50' });

  await pressControl('radio', 'At Tower');
  expect(getLevelField()).toHaveDisplayValue('');

  await pressControl('radio', 'At Hill');
  expect(getLevelField()).toHaveDisplayValue('−50');
});

test('Record stores the level with its time, note and expected level, and lists it once', async () => {
  const { services } = await renderAlign();

  await fillFields({ 'Measured level': '-43,5', Note: ' Light rain ' });
  await pressControl('button', 'Record at Hill');

  expect((await readStoredLinks(services))[0].siteA.measurements).toMatchObject([
    {
      rxDbm: -43.5,
      note: 'Light rain',
      measuredAt: expect.stringMatching(/^2027-07-02T12:00/),
      expectedRxDbm: expect.closeTo(EXPECTED_RX_DBM, 1),
    },
  ]);
  expect(screen.getByLabelText('Reading: −43.5 dBm')).toBeOnTheScreen();
  expect(getLevelField()).toHaveDisplayValue('');
});

test('Record without a level asks for one', async () => {
  await renderAlign();

  await pressControl('button', 'Record at Hill');

  expect(screen.getByText('Enter the level')).toBeOnTheScreen();
});

test('a failed write is shown and keeps the typed text', async () => {
  const { services } = await renderAlign();
  await fillFields({ 'Measured level': '-43.5', Note: 'Light rain' });

  services.storage.failures.write = true;
  await pressControl('button', 'Record at Hill');

  expect(screen.getByText('Not recorded')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Reading:/)).toBeNull();
  expect(getLevelField()).toHaveDisplayValue('−43.5');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Light rain');
});

test('an end at its limit refuses a reading instead of dropping the oldest', async () => {
  const measurements = Array.from({ length: MAX_MEASUREMENT_COUNT }, () => createMeasurement());
  const { services } = await renderAlign({
    link: changeSite(createLevelLink(), 'A', { measurements }),
  });

  await fillFields({ 'Measured level': '-43.5' });
  await pressControl('button', 'Record at Hill');

  expect(screen.getByText(/^An end keeps up to 100 readings/)).toBeOnTheScreen();
  expect((await readStoredLinks(services))[0].siteA.measurements).toEqual(measurements);
});

test('a reading is deleted after a confirmation', async () => {
  const { services } = await renderAlign({
    link: addMeasurement(createLevelLink(), 'B', createMeasurement()),
  });

  await pressControl('button', 'Delete the reading of −45.0 dBm');
  await pressControl('button', 'Delete reading');

  expect((await readStoredLinks(services))[0].siteB.measurements).toBeUndefined();
  expect(screen.queryByText('Readings at Tower')).toBeNull();
});
