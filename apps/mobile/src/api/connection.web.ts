import type { Unsubscribe } from '../store/signal';

// Where a browser has navigator.connection, NetInfo listens only to that, and misses the online and offline events.
export function watchConnection(listener: (online: boolean) => void): Unsubscribe {
  const report = (): void => listener(navigator.onLine);
  report();
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
