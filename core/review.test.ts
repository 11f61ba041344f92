import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { EASE, reviewCardSchema, type ReviewCard } from './records';
import { gradeCard, GRADES, isLearnt, newCard, reviewQueue, type Grade } from './review';

const NOW = new Date(2027, 0, 6, 21, 30).getTime();
const card = (fields: Partial<ReviewCard>): ReviewCard => ({ ...newCard(NOW), ...fields });
const after = (grades: Grade[]): ReviewCard =>
  grades.reduce((last, grade) => gradeCard(last, grade, last.dueAt), newCard(NOW));
const histories = fc.array(fc.constantFrom(...GRADES), { maxLength: 60, size: 'max' });

describe('grades', () => {
  test.each<[Grade, Partial<ReviewCard>, Partial<ReviewCard>]>([
    ['good', {}, { intervalDays: 1, reps: 1, ease: 250 }],
    ['good', { reps: 1, intervalDays: 1 }, { intervalDays: 3, reps: 2 }],
    ['good', { reps: 2, intervalDays: 3 }, { intervalDays: 8, reps: 3 }],
    ['good', { reps: 4, intervalDays: 25, ease: 230 }, { intervalDays: 58 }],
    ['hard', {}, { intervalDays: 1, reps: 0, ease: 235 }],
    ['hard', { reps: 3, intervalDays: 8 }, { intervalDays: 10, reps: 3 }],
    ['easy', { reps: 1, intervalDays: 1 }, { intervalDays: 4, reps: 2, ease: 265 }],
    ['easy', { reps: 2, intervalDays: 3, ease: 295 }, { intervalDays: 12, ease: 300 }],
    [
      'again',
      { reps: 3, intervalDays: 8, ease: 140 },
      { intervalDays: 0, reps: 0, lapses: 1, ease: 130, dueAt: NOW + 600_000 },
    ],
  ])('%s on %j gives %j', (grade, before, expected) => {
    expect(gradeCard(card(before), grade, NOW)).toMatchObject(expected);
  });

  test('a day interval falls due at the start of the local day', () => {
    expect(gradeCard(newCard(NOW), 'good', NOW).dueAt).toBe(new Date(2027, 0, 7).getTime());
  });

  test('a word is learnt after two recalls, and no longer after a lapse', () => {
    const cases: Grade[][] = [['good'], ['good', 'good'], ['good', 'good', 'again']];
    expect(cases.map(grades => isLearnt(after(grades)))).toEqual([false, true, false]);
  });

  test('any history leaves a valid card, with ease within bounds and Hard ≤ Good ≤ Easy', () => {
    const holds = (grades: Grade[]): void => {
      const last = reviewCardSchema.parse(after(grades));
      const next = GRADES.map(grade => gradeCard(last, grade, last.dueAt));
      const intervals = next.map(graded => graded.intervalDays);
      expect(intervals).toEqual(intervals.toSorted((a, b) => a - b));
      for (const { ease, dueAt } of next) {
        expect(ease).toBeGreaterThanOrEqual(EASE.min);
        expect(ease).toBeLessThanOrEqual(EASE.max);
        expect(dueAt).toBeGreaterThan(last.dueAt);
      }
    };
    fc.assert(fc.property(histories, holds), { seed: 7, examples: [[Array<Grade>(60).fill('easy')]] });
  });
});

test('the queue counts what is due, starts with the longest due, and knows the next time', () => {
  const items = [5, -1, -9, 0, 2].map(offset => ({ card: card({ dueAt: NOW + offset }) }));
  expect(reviewQueue(items, NOW)).toEqual({ dueCount: 3, first: items[2], nextDueAt: NOW + 2 });
});
