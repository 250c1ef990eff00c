import type { Files } from '../../ports/files';

export function createFiles(): Files {
  return {};
}
