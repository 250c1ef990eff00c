import type { Recording } from '../model/recording';
import { normalizeSearchText } from '../text/names';

/** Rows are immutable, so each name is normalized once however often the query changes. */
const searchTexts = new WeakMap<Recording, string>();

function getSearchText(take: Recording): string {
  const searchText = searchTexts.get(take) ?? normalizeSearchText(take.name);
  searchTexts.set(take, searchText);
  return searchText;
}

export function filterTakes(takes: readonly Recording[], query: string): readonly Recording[] {
  const searchText = normalizeSearchText(query);
  if (searchText === '') return takes;
  return takes.filter((take) => getSearchText(take).includes(searchText));
}

export function sortNewestFirst(takes: readonly Recording[]): Recording[] {
  return takes
    .map((take) => ({ take, createdMs: Date.parse(take.createdAt) }))
    .sort((first, second) => second.createdMs - first.createdMs)
    .map(({ take }) => take);
}
