import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

export const readSecret = () => SecureStore.getItemAsync(KEY);

export const writeSecret = (text) => SecureStore.setItemAsync(KEY, text);

export const removeSecret = () => SecureStore.deleteItemAsync(KEY);
