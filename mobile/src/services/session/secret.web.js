const KEY = 'session';

export const readSecret = async () => localStorage.getItem(KEY);

export const writeSecret = async (text) => localStorage.setItem(KEY, text);

export const removeSecret = async () => localStorage.removeItem(KEY);
