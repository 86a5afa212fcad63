// A browser has no keychain. Its storage is private to the page's origin.
const stored = (key) => `secret.${key}`;

export default {
  get: async (key) => localStorage.getItem(stored(key)),
  set: async (key, value) => localStorage.setItem(stored(key), value),
  remove: async (key) => localStorage.removeItem(stored(key))
};
