const secrets = new Map();

export const expoSecureStoreMock = {
  getItemAsync: async (key) => secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void secrets.set(key, value),
  deleteItemAsync: async (key) => void secrets.delete(key),
};
