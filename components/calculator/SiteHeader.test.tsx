import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { fillFields } from '@/test/steps/calculator';

test('a site name over 60 characters is cut, and the form survives a restart', async () => {
  const { restartApp } = await renderApp();
  await fillFields({ 'Site A name': 'x'.repeat(61) });

  await restartApp();

  expect(screen.getByLabelText('Site A name')).toHaveDisplayValue('x'.repeat(60));
});
