import { createCopyName, createUniqueName, createUniqueNames, isSameName } from './names';
import { nameSchema } from './schema';

test.each([
  [' Ridge ', 'RIDGE', true],
  ['Caf\u00e9', 'Cafe\u0301', true],
  ['Café', 'Cafe', false],
])('isSameName(%j, %j) is %s', (first, second, expected) => {
  expect(isSameName(first, second)).toBe(expected);
});

test.each([
  ['Ridge', ['Quarry'], 'Ridge'],
  ['Ridge', ['ridge'], 'Ridge (2)'],
  ['Ridge', ['Ridge', 'Ridge (2)'], 'Ridge (3)'],
  ['Ridge (2)', ['Ridge', 'Ridge (2)'], 'Ridge (3)'],
  ['Survey (2025)', ['Survey (2025)'], 'Survey (2025) (2)'],
  ['x'.repeat(60), ['x'.repeat(60)], `${'x'.repeat(56)} (2)`],
])('%j among %j becomes %j', (name, existingNames, expected) => {
  expect(createUniqueName(name, existingNames)).toBe(expected);
});

test('names created together differ from each other', () => {
  expect(createUniqueNames(['Ridge', 'Ridge'], [])).toEqual(['Ridge', 'Ridge (2)']);
});

test('a second conflict copy is numbered', () => {
  expect(createCopyName('Ridge', ['Ridge (conflict)'], 'conflict')).toBe('Ridge (conflict 2)');
});

test('a conflict name is cut between emoji and stays valid', () => {
  const name = createCopyName('📡'.repeat(60), [], 'conflict');

  expect(nameSchema.parse(name)).toBe(`${'📡'.repeat(49)} (conflict)`);
});
