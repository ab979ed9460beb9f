import { createFakeLocation } from '@/test/fakes/sensors';

import { acquireFix } from './acquireFix';

const POSITION = { lat: 47.42, lng: 9.37 };

function createStaleFix() {
  return { position: { lat: 1, lng: 1 }, accuracyM: 5, timestampMs: Date.now() - 60_000 };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the position and its accuracy once the user grants permission', async () => {
  const location = createFakeLocation({ position: POSITION, accuracyM: 6 });

  expect(await acquireFix(location)).toEqual({
    status: 'acquired',
    position: POSITION,
    accuracyM: 6,
    isApproximate: false,
  });
});

test('leaves no timer running after a fix', async () => {
  await acquireFix(createFakeLocation());

  expect(jest.getTimerCount()).toBe(0);
});

test('marks a fix taken with approximate permission', async () => {
  const location = createFakeLocation({ isApproximate: true });

  expect(await acquireFix(location)).toMatchObject({ status: 'acquired', isApproximate: true });
});

test('reports a refused prompt as denied', async () => {
  const location = createFakeLocation({ promptResponse: 'denied' });

  expect(await acquireFix(location)).toEqual({ status: 'denied' });
});

test('reports switched-off services without prompting', async () => {
  const location = createFakeLocation({ isEnabled: false });

  expect(await acquireFix(location)).toEqual({ status: 'servicesOff' });
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('reports an error of the receiver as failed', async () => {
  const location = createFakeLocation();
  location.getCurrentFix.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await acquireFix(location)).toEqual({ status: 'failed' });
});

test('times out after exactly 15 s without a fix', async () => {
  const onResult = jest.fn();
  void acquireFix(createFakeLocation({ position: null })).then(onResult);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ status: 'timeout' });
});

test('does not count the time spent in the permission prompt', async () => {
  const location = createFakeLocation();
  location.requestPermission.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 30_000));
    return { status: 'granted', isApproximate: false };
  });

  const result = acquireFix(location);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toMatchObject({ status: 'acquired' });
});

test('skips a cached fix and returns the current one', async () => {
  const location = createFakeLocation({ position: POSITION });
  location.getCurrentFix.mockResolvedValueOnce(createStaleFix());

  const result = acquireFix(location);
  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({ status: 'acquired', position: POSITION });
});

test('times out when the system only repeats a cached fix', async () => {
  const location = createFakeLocation();
  location.getCurrentFix.mockResolvedValue(createStaleFix());

  const result = acquireFix(location);
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'timeout' });
});
