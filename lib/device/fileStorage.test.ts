import { File, Paths } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';

import { createDeviceFileStorage } from './fileStorage';

function createEmptyStorage() {
  return createDeviceFileStorage(uniqueId('directory'));
}

test('writes into its own directory under the document directory', async () => {
  await createDeviceFileStorage('profiles').writeFile('a.json', '[460]');

  expect(await new File(Paths.document, 'profiles', 'a.json').text()).toBe('[460]');
});

test('lists nothing before its directory exists', async () => {
  expect(await createEmptyStorage().listFileNames()).toEqual([]);
});

test('reads a missing file as null', async () => {
  expect(await createEmptyStorage().readFile('a.json')).toBeNull();
});

test('replaces the content of an existing file', async () => {
  const storage = createEmptyStorage();
  await storage.writeFile('a.json', '[460, 412]');
  await storage.writeFile('a.json', '[]');

  expect(await storage.readFile('a.json')).toBe('[]');
});

test('lists only the files that were not removed', async () => {
  const storage = createEmptyStorage();
  await storage.writeFile('a.json', '1');
  await storage.writeFile('b.json', '2');
  await storage.removeFile('a.json');

  expect(await storage.listFileNames()).toEqual(['b.json']);
});

test('ignores the removal of a missing file', async () => {
  await expect(createEmptyStorage().removeFile('a.json')).resolves.toBeUndefined();
});
