import { createMMKV } from 'react-native-mmkv';

/** Room for text as large as a story. */
export interface TextStore {
  keys(): Promise<string[]>;
  read(key: string): Promise<string | undefined>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

export function openTextStore(id: string): TextStore {
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    keys: async () => mmkv.getAllKeys(),
    read: async key => mmkv.getString(key),
    write: async (key, text) => mmkv.set(key, text),
    remove: async key => void mmkv.remove(key),
    clear: async () => mmkv.clearAll(),
  };
}
