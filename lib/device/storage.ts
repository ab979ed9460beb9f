import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

export const deviceStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  readItem: (key) => AsyncStorage.getItem(key),
  readItems: async (keys) => {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  writeItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
