/** AsyncStorage's calls on a Map. `writes` lists the rows of each multiSet. */
export function memoryStorage() {
  const rows = new Map();
  const storage = {
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    async multiSet(pairs) {
      storage.writes.push(pairs.map(([key, text]) => ({ key, bytes: Buffer.byteLength(text) })));
      pairs.forEach(([key, text]) => rows.set(key, text));
    },
  };
  return Object.defineProperties(storage, { rows: { value: rows }, writes: { value: [] } });
}

export function memoryValue() {
  let text = null;
  return { read: async () => JSON.parse(text), write: async (value) => void (text = JSON.stringify(value)) };
}
