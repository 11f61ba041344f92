import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AS_WRITTEN, reshuffle, scoreOf } from './quiz';

const option = fc.integer({ min: 0, max: 3 });
const draws = fc.array(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }), { minLength: 1 });

test('every retry shows all four options in a new order, and only the right one scores', () => {
  fc.assert(
    fc.property(option, draws, (correctIndex, randoms) => {
      let order = AS_WRITTEN;
      for (const random of randoms) {
        const next = reshuffle(order, correctIndex, () => random);
        expect(next.toSorted()).toEqual(AS_WRITTEN);
        expect(next.indexOf(correctIndex)).not.toBe(order.indexOf(correctIndex));
        expect(next.filter(answer => scoreOf([{ correctIndex }], [answer]) === 1)).toEqual([correctIndex]);
        order = next;
      }
    }),
    { seed: 7 },
  );
});

test('the score counts right answers', () => {
  const questions = [0, 1, 2, 3].map(correctIndex => ({ correctIndex }));
  expect(scoreOf(questions, [0, 0, 2, 1])).toBe(2);
});
