const MAX_VALUE_LENGTH = 1024 * 1024;

/** Creates an in-memory AsyncStorage of Jest mock functions. `values` holds its content. */
export function createFakeStorage(initialValues = []) {
  const values = new Map(initialValues);

  async function setMany(entries) {
    for (const [key, value] of Object.entries(entries)) {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(`Value of ${key} has length ${value.length}, over ${MAX_VALUE_LENGTH}`);
      }
    }
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }

  return {
    values,
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn((key, value) => setMany({ [key]: value })),
    removeItem: jest.fn(async (key) => values.delete(key)),
    setMany: jest.fn(setMany),
    getAllKeys: jest.fn(async () => [...values.keys()]),
  };
}

/** Makes every later write to `storage` reject. */
export function failWrites(storage) {
  storage.setMany.mockRejectedValue(new Error('Injected write error'));
}
