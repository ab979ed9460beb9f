import { screen } from '@testing-library/react-native';

import { createObstacle } from '@/test/fixtures/path';
import { pressControl } from '@/test/steps/links';
import { renderPathProfile } from '@/test/steps/profile';

test('an added building is listed and blocks the path', async () => {
  const { user } = await renderPathProfile();

  await pressControl('button', 'Add obstacle');
  await pressControl('radio', 'Building');
  await user.paste(screen.getByLabelText('Height above ground'), '40');
  await user.paste(screen.getByLabelText('Distance from site A'), '3,43 km');
  await pressControl('button', 'Add to path');

  expect(
    await screen.findByRole('button', { name: 'Building, 40 m, at 3.43 km' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^A building at 3.43 km blocks the line of sight/)).toBeOnTheScreen();
});

// 0.027° of latitude is 3.00 km.
test('an obstacle can be placed by its coordinates', async () => {
  const { user } = await renderPathProfile();

  await pressControl('button', 'Add obstacle');
  await user.paste(screen.getByLabelText('Height above ground'), '18');
  await pressControl('radio', 'Coordinates');
  await user.paste(screen.getByLabelText('Latitude, longitude'), '45.027, 0.0');
  await pressControl('button', 'Add to path');

  expect(await screen.findByRole('button', { name: 'Trees, 18 m, at 3.00 km' })).toBeOnTheScreen();
});

test('an empty form names both missing values', async () => {
  await renderPathProfile();

  await pressControl('button', 'Add obstacle');
  await pressControl('button', 'Add to path');

  expect(await screen.findByText('Enter a height')).toBeOnTheScreen();
  expect(screen.getByText('Enter a distance')).toBeOnTheScreen();
});

test('an edited height replaces the old one', async () => {
  const { user } = await renderPathProfile({ obstacles: [createObstacle(3, 40)] });

  await pressControl('button', /^Trees, 40 m/);
  await user.paste(screen.getByLabelText('Height above ground'), '12');
  await pressControl('button', 'Update obstacle');

  expect(await screen.findByRole('button', { name: 'Trees, 12 m, at 3.00 km' })).toBeOnTheScreen();
  expect(screen.getByText('Clear')).toBeOnTheScreen();
});

test('a removed obstacle no longer blocks the path', async () => {
  await renderPathProfile({ obstacles: [createObstacle(3, 40)] });

  await pressControl('button', /^Trees, 40 m/);
  await pressControl('button', 'Remove obstacle');

  expect(await screen.findByText('Clear')).toBeOnTheScreen();
});

// At 45° N, 0.004° of longitude is 314 m, so the middle of the path moves by half of that.
test('an obstacle that a moved site left behind is flagged', async () => {
  await renderPathProfile({ obstacles: [createObstacle(5, 40)], siteB: { lng: 0.004 } });

  expect(await screen.findByText(/^1 obstacle is no longer on the path/)).toBeOnTheScreen();
  expect(screen.getByText('Not counted: 157 m from the path')).toBeOnTheScreen();
});
