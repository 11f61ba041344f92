import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('by default it listens on this machine only', () => {
  expect(readSettings({})).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test('stray spaces and empty values read as clean ones', () => {
  expect(readSettings({ PORT: ' 8080 ', HOST: '', DATABASE_URL: ' ' })).toEqual(readSettings({ PORT: '8080' }));
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'http://localhost'],
  ['DATABASE_URL', 'mysql://user:secret@localhost/db'],
  ['TRUST_PROXY', 'true'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*${value})[^\n]+$`));
});
