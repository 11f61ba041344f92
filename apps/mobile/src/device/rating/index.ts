import { shouldAskForRating } from '@core/rating';
import { stampSchema, type QuizAttempt } from '@core/records';
import { attempts } from '../../store/attempts';
import { Collection } from '../../store/collection';
import { showRatingPrompt } from './prompt';

/** When each kind of prompt was last shown on this device. */
const prompts = new Collection('prompt', stampSchema);

export function askForRatingIfDue(result: Pick<QuizAttempt, 'score' | 'total'>): void {
  const storiesQuizzed = new Set(attempts.all().map(attempt => attempt.storyId)).size;
  const facts = { result, storiesQuizzed, lastAskedAt: prompts.get('rating')?.updatedAt, now: Date.now() };
  if (shouldAskForRating(facts) && prompts.put({ id: 'rating' })) showRatingPrompt();
}
