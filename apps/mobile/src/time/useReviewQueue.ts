import type { VocabItem } from '@core/records';
import { reviewQueue, type ReviewQueue } from '@core/review';
import { useFocusedRecords } from '../navigation/useFocusedRecords';
import { words } from '../store/words';
import { useClock } from './useClock';

export function useReviewQueue(): ReviewQueue<VocabItem> {
  const queue = reviewQueue(useFocusedRecords(words), Date.now());
  useClock(now => now >= (queue.nextDueAt ?? Infinity));
  return queue;
}
