import { clear, createStore, del, get, set } from 'idb-keyval';
import type { CacheBackend } from './cacheBackend';

// A browser's MMKV is localStorage, where a few dozen stories would leave no room for the learner's records.
const store = createStore('story-cache', 'entries');

export const cacheBackend: CacheBackend = {
  read: async key => get<string>(key, store),
  write: async (key, text) => set(key, text, store),
  remove: async key => del(key, store),
  clear: async () => clear(store),
};
