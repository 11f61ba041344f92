import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { TextStore } from './textStore';

// A browser's MMKV is localStorage, where a few dozen stories would leave no room for the learner's records.
export function openTextStore(id: string): TextStore {
  const store = createStore(id, 'entries');
  return {
    keys: async () => keys<string>(store),
    read: async key => get<string>(key, store),
    write: async (key, text) => set(key, text, store),
    remove: async key => del(key, store),
    clear: async () => clear(store),
  };
}
