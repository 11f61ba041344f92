import type { VocabItem } from '@core/records';
import { reviewQueue, type ReviewQueue } from '@core/review';
import { useRecords } from '../store/collection';
import { words } from '../store/words';
import { useClock } from './useClock';

export function useReviewQueue(): ReviewQueue<VocabItem> {
  const queue = reviewQueue(useRecords(words), Date.now());
  useClock(now => now >= (queue.nextDueAt ?? Infinity));
  return queue;
}
