import fc from 'fast-check';
import { expect, it } from 'vitest';
import { GRACE_MS, grantsPremium, HOUR_MS, isCheckDue, usageMonth, usageResetsAt } from './premium';
import { characterCount, tidyText, topicSchema } from './premiumGeneration';

const SEEDED = { seed: 9 };

it('holds Premium for three days from the last check, and locks a confirmed lapse at once', () => {
  const checked = { premium: true, expiresAt: 1000 * HOUR_MS, checkedAt: 100 * HOUR_MS };
  expect(
    [0, GRACE_MS, GRACE_MS + 1, -GRACE_MS - 1].map(age => grantsPremium(checked, checked.checkedAt + age)),
  ).toEqual([true, true, false, false]);
  expect(grantsPremium({ ...checked, premium: false }, checked.checkedAt)).toBe(false);
  expect([23, 24].map(hours => isCheckDue(checked, checked.checkedAt + hours * HOUR_MS))).toEqual([false, true]);
  expect(isCheckDue({ ...checked, expiresAt: checked.checkedAt + 1 }, checked.checkedAt + 1)).toBe(true);
});

it('resets usage exactly where the UTC month changes', () => {
  const instants = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, instant => {
      const reset = usageResetsAt(instant);
      expect(usageMonth(new Date(reset.getTime() - 1))).toBe(usageMonth(instant));
      expect(usageMonth(reset)).not.toBe(usageMonth(instant));
    }),
    SEEDED,
  );
});

it('counts a topic in characters as a person would', () => {
  const characters = fc.array(fc.constantFrom('a', '猫', '𩸽', 'か\u3099', 'e\u0301', '👍🏽', '👨‍👩‍👧', '🇯🇵', '❤️'), {
    maxLength: 90,
    size: 'max',
  });
  fc.assert(
    fc.property(characters, typed => {
      const topic = `\u3000${typed.join('')} \n`;
      expect(characterCount(topic)).toBe(typed.length);
      expect(topicSchema.safeParse(topic).success).toBe(typed.length >= 2 && typed.length <= 80);
    }),
    SEEDED,
  );
});

it('tidies any text into one line that a database takes', () => {
  expect(tidyText(' a\u0000b\r\n\tc\ud800 ')).toBe('a b c');
});
