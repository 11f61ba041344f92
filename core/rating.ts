import type { QuizAttempt } from './records';

const GOOD_SHARE = 0.75;
const STORIES_BEFORE_ASKING = 3;
const QUIET_MS = 180 * 86_400_000;

export function isGoodResult({ score, total }: Pick<QuizAttempt, 'score' | 'total'>): boolean {
  return score / total >= GOOD_SHARE;
}

interface RatingFacts {
  result: Pick<QuizAttempt, 'score' | 'total'>;
  storiesQuizzed: number;
  lastAskedAt?: number;
  now: number;
}

/** After a good result, from the third story on, and at most twice a year. */
export function shouldAskForRating({ result, storiesQuizzed, lastAskedAt = -Infinity, now }: RatingFacts): boolean {
  return isGoodResult(result) && storiesQuizzed >= STORIES_BEFORE_ASKING && now - lastAskedAt > QUIET_MS;
}
