import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from './storage';

beforeEach(() => AsyncStorage.clear());

test('reads back a written item', async () => {
  await deviceStorage.writeItem('link:1', 'Hill–Tower');

  expect(await deviceStorage.readItem('link:1')).toBe('Hill–Tower');
});

test('reads several items in the order of their keys, with null for a missing one', async () => {
  await deviceStorage.writeItem('a', '1');
  await deviceStorage.writeItem('b', '2');

  expect(await deviceStorage.readItems(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

test('lists only the keys that were not removed', async () => {
  await deviceStorage.writeItem('a', '1');
  await deviceStorage.writeItem('b', '2');
  await deviceStorage.removeItem('a');

  expect(await deviceStorage.listKeys()).toEqual(['b']);
});

test('rejects when the device is full', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(deviceStorage.writeItem('a', '1')).rejects.toThrow('disk is full');
});
