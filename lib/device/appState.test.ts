import { AppState, type AppStateStatus } from 'react-native';

import { deviceAppState } from './appState';

function collectEvents(states: AppStateStatus[]) {
  const events: boolean[] = [];
  deviceAppState.subscribe((isForeground) => events.push(isForeground));
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0];
  states.forEach((state) => emitState(state));
  return events;
}

test('reports leaving the app and returning to it', () => {
  expect(collectEvents(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('reports nothing for a system prompt over the app', () => {
  expect(collectEvents(['inactive', 'active'])).toEqual([]);
});
