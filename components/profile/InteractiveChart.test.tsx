import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl } from '@/test/steps/links';
import { createRidgeServices, renderPathProfile } from '@/test/steps/profile';

/** At this width the 10 km of the plot run from x = 48 to x = 348. */
const CHART_LAYOUT = { nativeEvent: { layout: { width: 368, height: 220 } } };

async function fireChartGesture(testId: string, events: { x: number; state?: State }[]) {
  fireEvent(await screen.findByRole('img', { name: /^Path profile/ }), 'layout', CHART_LAYOUT);
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

// Near 2 km, by ITU-R P.530, the bulge is 0.9 m and the first Fresnel radius 5.1 m.
test('a tap reads out distance, ground, clearance and the share of the Fresnel zone', async () => {
  await renderPathProfile({}, createRidgeServices(40));

  await fireChartGesture('chartTap', [{ x: 108, state: State.ACTIVE }]);

  expect(screen.getByLabelText('From A: 2.01 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ground: 0 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Clearance: 29.1 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fresnel: 562%')).toBeOnTheScreen();
});

test('a long press moves the cursor', async () => {
  await renderPathProfile({}, createRidgeServices(40));

  await fireChartGesture('chartLongPress', [{ x: 108, state: State.ACTIVE }]);

  expect(screen.getByLabelText('From A: 2.01 km')).toBeOnTheScreen();
});

test('a touch that scrolls the screen leaves the cursor on the critical point', async () => {
  await renderPathProfile({}, createRidgeServices(40));

  await fireChartGesture('chartPan', [
    { x: 108, state: State.BEGAN },
    { x: 108, state: State.FAILED },
  ]);

  expect(screen.getByLabelText('Ground: 40 m')).toBeOnTheScreen();
});

test('the cursor returns to the critical point on request', async () => {
  await renderPathProfile({}, createRidgeServices(40));
  await fireChartGesture('chartTap', [{ x: 108, state: State.ACTIVE }]);

  await pressControl('button', 'To critical point');

  expect(screen.getByLabelText('Ground: 40 m')).toBeOnTheScreen();
});
