import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';
import { dragMarker, openMapTab } from '@/test/steps/map';

test('check 11: dragging marker B updates its coordinates and the results on the Calculator', async () => {
  const { getPathname } = await renderApp();
  await fillFields(TEN_KILOMETER_SITES);
  await waitForTerrain();
  await openMapTab();

  await dragMarker('Site B', 0.4, 0);
  await waitForTerrain();

  expect(getPathname()).toBe('/');
  expect(screen.getByLabelText('Site B latitude')).toHaveDisplayValue('0.4');
  expect(screen.getByLabelText('Site B longitude')).toHaveDisplayValue('0');
  expect(screen.getByLabelText('Site B ground elevation')).toHaveDisplayValue('100');
  // 0.4° of a meridian at 111.195 km per degree.
  expect(screen.getByLabelText('Distance: 44.48 km')).toBeVisible();
  expect(screen.getByLabelText('Azimuth, true at A: 0.00°')).toBeVisible();
  expect(screen.getByLabelText('Azimuth, true at B: 180.00°')).toBeVisible();
  // Equal antenna elevations leave only the curvature: d / (2 k R) = 0.150°.
  expect(screen.getByLabelText('Tilt at A: 0.15° DOWN')).toBeVisible();
  // 92.45 + 20 log10(44.478) + 20 log10(18).
  expect(screen.getByLabelText(/path loss: 150\.52 dB$/)).toBeVisible();
});
