/** Stands in for expo-secure-store, which has no browser build. */
export const browserSecureStore = {
  getItemAsync: async (key) => window.sessionStorage.getItem(key),
  setItemAsync: async (key, value) => window.sessionStorage.setItem(key, value),
  deleteItemAsync: async (key) => window.sessionStorage.removeItem(key),
};
