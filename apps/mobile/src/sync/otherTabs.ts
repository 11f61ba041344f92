import type { Unsubscribe } from '../store/signal';

/** A phone runs one copy of the app. */
export function followOtherTabs(): Unsubscribe {
  return () => undefined;
}
