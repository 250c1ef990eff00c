import type { Dependencies } from '../dependencies';

export type TakeLibrary = object;

export function createTakeLibrary(dependencies: Dependencies): TakeLibrary {
  return dependencies;
}
