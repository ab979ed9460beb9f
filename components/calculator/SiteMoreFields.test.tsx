import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { fillFields } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

async function enterDatasheetGain() {
  await renderApp();
  await pressControl('button', 'More for site A');
  await fillFields({ 'Site A datasheet gain': '39.4 dBi' });
}

test('a datasheet gain replaces the estimate at its own site only', async () => {
  await enterDatasheetGain();

  expect(screen.getByLabelText('Antenna gain at A: 39.40 dBi')).toBeVisible();
  expect(screen.getByLabelText('Antenna gain at B: 38.48 dBi')).toBeVisible();
});

test('another diameter returns to the estimate and says why', async () => {
  await enterDatasheetGain();

  await fillFields({ 'Site A antenna diameter': '1.2' });

  expect(screen.getByLabelText('Antenna gain at A: 44.50 dBi')).toBeVisible();
  expect(screen.getByText('Not used: it was typed for 0.6 m at 18 GHz.')).toBeVisible();
});

test('another band is reported in the link budget, outside the collapsed section', async () => {
  await enterDatasheetGain();

  await fillFields({ Frequency: '23' });

  expect(screen.getByText(/^Gain at A is estimated/)).toBeVisible();
});
