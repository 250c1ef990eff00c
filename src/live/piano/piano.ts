import type { Dependencies } from '../dependencies';

export type Piano = object;

export function createPiano(dependencies: Dependencies): Piano {
  return dependencies;
}
