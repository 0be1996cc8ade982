/** The Keychain and the Android Keystore. */
export const keychain = { items: new Map(), unreadable: new Set() };

export const ExpoSecureStore = {
  async getValueWithKeyAsync(key) {
    if (keychain.unreadable.has(key)) throw new Error('Could not decrypt the value');
    return keychain.items.get(key) ?? null;
  },
  setValueWithKeyAsync: async (value, key) => void keychain.items.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.items.delete(key),
};
