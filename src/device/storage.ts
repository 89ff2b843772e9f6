import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from './types';

export const storage: Storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  async multiSet(entries) {
    // The library throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
