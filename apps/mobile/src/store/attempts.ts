import { scoreOf } from '@core/quiz';
import { quizAttemptSchema } from '@core/records';
import type { Story } from '@core/story';
import { Collection } from './collection';
import { finishStory } from './progress';

export const attempts = new Collection('attempt', quizAttemptSchema);

/** Also finishes the story. The id is chosen when the attempt starts, so that it can only be recorded once. */
export function recordAttempt(id: string, story: Story, answers: number[]): boolean {
  const attempt = { id, storyId: story.id, answers, score: scoreOf(story.quiz, answers), total: story.quiz.length };
  return attempts.put({ ...attempt, finishedAt: Date.now() }) && finishStory(story.id);
}
