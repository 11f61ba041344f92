import { expect, test } from 'vitest';
import { codeSchema, emailSchema } from './accounts';

test.each([
  ' Hana-K@Example.com ',
  'ｈａｎａ－ｋ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  'hanaーk@example。com',
  '\u200bhana-k @example.com\n',
])('%j is hana-k@example.com', typed => expect(emailSchema.parse(typed)).toBe('hana-k@example.com'));

test.each(["o'neil+jlpt@example.co.jp", 'old..docomo.@example.ne.jp'])('%s is kept as it is', typed => {
  expect(emailSchema.parse(typed)).toBe(typed);
});

test.each(['', 'hana', 'hana@example', 'a@b@example.com', `${'a'.repeat(250)}@example.com`])(
  '%j is no address',
  typed => {
    expect(emailSchema.safeParse(typed).error?.issues[0]?.message).toMatch(/^Enter an email address/);
  },
);

test.each(['012345', '０１２３４５', ' 012 345\n', '012-345'])('%j is the code 012345', typed => {
  expect(codeSchema.parse(typed)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('%j is no code', typed => {
  expect(codeSchema.safeParse(typed).error?.issues[0]?.message).toBe('Enter the 6 digits from the email.');
});
