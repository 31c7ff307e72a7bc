import * as SecureStore from "expo-secure-store";

// Kept out of backups, so that tokens and keys never move to another device unasked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  getItem: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setItem: (name, text) => SecureStore.setItemAsync(name, text, OPTIONS),
  removeItem: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
