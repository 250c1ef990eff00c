import type { Dependencies } from '../dependencies';

export type Recorder = object;

export function createRecorder(
  dependencies: Dependencies & { listening: object; takeLibrary: object },
): Recorder {
  return dependencies;
}
