import { expect, test } from 'vitest';
import { shouldAskForRating } from './rating';

const now = Date.UTC(2027, 0, 6);
const DAY = 86_400_000;

test.each([
  ['a good result on the third story', {}, true],
  ['a poor result', { result: { score: 2, total: 4 } }, false],
  ['a new learner', { storiesQuizzed: 2 }, false],
  ['asked last month', { lastAskedAt: now - 30 * DAY }, false],
  ['asked last year', { lastAskedAt: now - 365 * DAY }, true],
])('%s', (_name, facts, expected) => {
  expect(shouldAskForRating({ result: { score: 3, total: 4 }, storiesQuizzed: 3, now, ...facts })).toBe(expected);
});
