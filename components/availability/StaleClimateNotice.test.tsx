import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';

const WARNING = 'The climate was typed for another path';

// On the equator, 0.1° is 11.1 km. The midpoint starts at longitude 0.045°.
test('a climate typed before the coordinates is flagged once the midpoint has moved 50 km', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'More for the radio' }));
  await fillFields({ 'Rain rate R0.01': '95', ...TEN_KILOMETER_SITES });
  await waitForTerrain();
  expect(screen.queryByText(WARNING)).toBeNull();

  await fillFields({ 'Site B longitude': '1' });

  expect(screen.getByText(WARNING)).toBeVisible();
});
