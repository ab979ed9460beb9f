import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { fillFields } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

test('untouched empty fields show no error', async () => {
  await renderApp();

  expect(screen.getByLabelText('Site A latitude')).toHaveDisplayValue('');
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each(['-', '10.', 'N', '10:', '47.4, -', '47.4, 10.9'])(
  'the half-typed text "%s" shows no error',
  async (text) => {
    const { user } = await renderApp();

    await user.type(screen.getByLabelText('Site A latitude'), text, { skipBlur: true });

    expect(screen.getByLabelText('Site A latitude')).toHaveDisplayValue(text);
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

test.each(['95', '12abc'])('the text "%s" shows its error while it is typed', async (text) => {
  const { user } = await renderApp();

  await user.type(screen.getByLabelText('Site A latitude'), text, { skipBlur: true });

  expect(screen.getByRole('alert')).toBeVisible();
});

test('half-typed text shows an error once the user leaves the field', async () => {
  await renderApp();

  await fillFields({ 'Site A latitude': '47.4, -' });

  expect(screen.getByRole('alert')).toHaveTextContent('Not a latitude');
});

test('a required field that was emptied asks for a value', async () => {
  await renderApp();

  await fillFields({ Frequency: '' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value');
});

test('a value out of range shows the range with its unit', async () => {
  await renderApp();

  await fillFields({ 'Transmit power': '41' });

  expect(screen.getByRole('alert')).toHaveTextContent('Must be −10 to 40 dBm');
});

test('Save marks the empty required fields instead of opening its sheet', async () => {
  await renderApp();

  await pressControl('button', 'Save');

  expect(screen.getAllByText('Enter a value')).toHaveLength(4);
  expect(screen.queryByText('Save link')).toBeNull();
});
