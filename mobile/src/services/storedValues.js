import AsyncStorage from '@react-native-async-storage/async-storage';

/** A small JSON value that outlives the app. */
export const storedValue = (key) => ({
  read: async () => JSON.parse(await AsyncStorage.getItem(key)),
  write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: () => AsyncStorage.removeItem(key),
});

/** The same, for one person only. */
export const personalValue = (userId, name) => storedValue(`person:${userId}:${name}`);
