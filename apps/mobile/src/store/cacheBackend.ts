import { createMMKV } from 'react-native-mmkv';

/** Text that can be fetched again. It is kept apart from the learner's records, so its faults never reach them. */
export interface CacheBackend {
  read(key: string): Promise<string | undefined>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

const mmkv = createMMKV({ id: 'story-cache', recoveryStrategy: 'recover-on-error' });

export const cacheBackend: CacheBackend = {
  read: async key => mmkv.getString(key),
  write: async (key, text) => mmkv.set(key, text),
  remove: async key => void mmkv.remove(key),
  clear: async () => mmkv.clearAll(),
};
