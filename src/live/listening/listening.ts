import type { Dependencies } from '../dependencies';

export type Listening = object;

export function createListening(dependencies: Dependencies): Listening {
  return dependencies;
}
