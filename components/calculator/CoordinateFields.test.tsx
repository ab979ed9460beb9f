import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

const getLatitudeField = () => screen.getByLabelText('Site A latitude');
const getLongitudeField = () => screen.getByLabelText('Site A longitude');

test.each(['Site A latitude', 'Site A longitude'])(
  'a pair pasted into %s fills both fields at once',
  async (label) => {
    await renderApp();

    fireEvent.changeText(screen.getByLabelText(label), 'Site A: 10.77652, -106.70098 (±6 m)');
    await advanceTime(0);

    expect(getLatitudeField()).toHaveDisplayValue('10.77652');
    expect(getLongitudeField()).toHaveDisplayValue('−106.70098');
  },
);

test('a pair that is being typed stays in its field', async () => {
  const { user } = await renderApp();

  await user.type(getLatitudeField(), '47.4, 10.9', { skipBlur: true });

  expect(getLatitudeField()).toHaveDisplayValue('47.4, 10.9');
  expect(getLongitudeField()).toHaveDisplayValue('');
});

test('a typed pair is split when the user leaves the field', async () => {
  const { user } = await renderApp();

  await user.type(getLatitudeField(), '47.4, 10.9');

  expect(getLatitudeField()).toHaveDisplayValue('47.4');
  expect(getLongitudeField()).toHaveDisplayValue('10.9');
});

test('Save splits a typed pair that is still in its field', async () => {
  const { user } = await renderApp();
  await user.type(getLatitudeField(), '47.4, 10.9', { skipBlur: true });

  await pressControl('button', 'Save');

  expect(getLatitudeField()).toHaveDisplayValue('47.4');
  expect(getLongitudeField()).toHaveDisplayValue('10.9');
});

test('a decimal comma is read as one coordinate, not as a pair', async () => {
  await renderApp();

  await fillFields({ 'Site A latitude': '47,42' });

  expect(getLatitudeField()).toHaveDisplayValue('47.42');
  expect(getLongitudeField()).toHaveDisplayValue('');
});

test('degrees, minutes and seconds are shown in the display format afterwards', async () => {
  await renderApp();

  await fillFields({ 'Site A latitude': '10°46\'35.5"S' });

  expect(getLatitudeField()).toHaveDisplayValue('−10.776528');
});

test('a pasted short link is refused with its cause', async () => {
  await renderApp();

  await fillFields({ 'Site A latitude': 'https://maps.app.goo.gl/example' });

  expect(screen.getByRole('alert')).toHaveTextContent(/short link/i);
});

test('sites less than 10 m apart are refused', async () => {
  await renderApp();

  await fillFields({ ...TEN_KILOMETER_SITES, 'Site B longitude': '0.00008' });

  expect(screen.getByRole('alert')).toHaveTextContent('The sites must be at least 10 m apart');
  expect(screen.getByLabelText('Distance: —')).toBeVisible();
});
