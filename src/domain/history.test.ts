import { inDisplayOrder, nameProblem, tidyName } from './history';

test('pinned sets come first, then the newest', () => {
  const entry = (id, pinned, day) => ({ id, pinned, lastShownAt: `2027-01-0${day}T00:00:00.000Z` });
  const entries = [entry('old', false, 2), entry('pinned', true, 1), entry('new', false, 3)];
  expect(inDisplayOrder(entries).map(({ id }) => id)).toEqual(['pinned', 'new', 'old']);
});

test.each([
  ['😀'.repeat(60), null],
  ['𠮷'.repeat(61), 'tooLong'],
  ['e\u0301'.repeat(60), null],
  ['رحلة الصيف', null],
  [' \n\t', 'empty'],
])('a name is measured in characters of any script: %s', (typed, problem) => {
  expect(nameProblem(tidyName(typed))).toBe(problem);
});
