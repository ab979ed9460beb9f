import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/lib/storage/fileStorage';

/** Stores files under the document directory, which the system backs up and never evicts. */
export function createDeviceFileStorage(directoryName: string): FileStorage {
  const directory = new Directory(Paths.document, directoryName);

  return {
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    readFile: async (fileName) => {
      const file = new File(directory, fileName);
      return file.exists ? file.text() : null;
    },
    writeFile: async (fileName, text) => {
      directory.create({ idempotent: true });
      new File(directory, fileName).write(text);
    },
    removeFile: async (fileName) => {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
  };
}
