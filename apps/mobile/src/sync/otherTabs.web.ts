import { reloadRecords } from '../store/collection';
import type { Unsubscribe } from '../store/signal';
import { STORE_ID } from '../store/storage';

const SESSION_OR_CURSOR = new RegExp(`^${STORE_ID}\\\\(session|sync)/`);

/** Tabs share a token and a cursor, so one that kept its memory would miss records, or send them to the next account. */
export function followOtherTabs(): Unsubscribe {
  const follow = ({ key }: StorageEvent): void => {
    if (key === null || SESSION_OR_CURSOR.test(key)) reloadRecords();
  };
  window.addEventListener('storage', follow);
  return () => window.removeEventListener('storage', follow);
}
