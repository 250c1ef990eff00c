import type { Recording } from '../model/recording';
import { normalizeSearchText } from '../text/names';

const SEPARATOR = '\0';

/** A list is immutable, so its names are normalized once however often the query changes. */
const searchTextsByList = new WeakMap<readonly Recording[], string[]>();

/** Normalizes all names in one call, which costs far less than one call for each. */
function normalizeNames(takes: readonly Recording[]): string[] {
  const names = takes.map(({ name }) => name.replaceAll(SEPARATOR, ''));
  return normalizeSearchText(names.join(SEPARATOR)).split(SEPARATOR);
}

export function filterTakes(takes: readonly Recording[], query: string): readonly Recording[] {
  const searchText = normalizeSearchText(query);
  if (searchText === '') return takes;
  const searchTexts = searchTextsByList.get(takes) ?? normalizeNames(takes);
  searchTextsByList.set(takes, searchTexts);
  return takes.filter((_, index) => searchTexts[index].includes(searchText));
}

export function sortNewestFirst(takes: readonly Recording[]): Recording[] {
  return takes
    .map((take) => ({ take, createdMs: Date.parse(take.createdAt) }))
    .sort((first, second) => second.createdMs - first.createdMs)
    .map(({ take }) => take);
}
