import type { Recording } from '../model/recording';
import { filterTakes, sortNewestFirst } from './take-search';

const TAKES = ['Étude', 'Warmup', 'a.b (2)'].map((name) => ({ name }) as Recording);

test.each([
  ['ETUDE ', ['Étude']],
  ['arm', ['Warmup']],
  ['.', ['a.b (2)']],
  ['  ', ['Étude', 'Warmup', 'a.b (2)']],
  ['aria', []],
])('"%s" finds %j', (query, expected) => {
  expect(filterTakes(TAKES, query).map(({ name }) => name)).toEqual(expected);
});

test('takes from different time zones sort by their true time', () => {
  const earlier = { createdAt: '2027-01-08T20:00:00.000+09:00' } as Recording;
  const later = { createdAt: '2027-01-08T08:00:00.000-08:00' } as Recording;

  expect(sortNewestFirst([earlier, later])).toEqual([later, earlier]);
});
