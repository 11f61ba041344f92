import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { Stamp } from '@core/records';
import type { Collection } from '../store/collection';

const ignoreChanges = (): (() => void) => () => undefined;

/** A hidden tab stays mounted. This lets it catch up when it is shown, so that it costs a write elsewhere nothing. */
export function useFocusedRecords<Item extends Stamp>(collection: Collection<Item>): readonly Item[] {
  return useSyncExternalStore(useIsFocused() ? collection.subscribe : ignoreChanges, collection.all);
}
