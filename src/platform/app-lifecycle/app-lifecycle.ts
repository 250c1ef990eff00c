import type { AppLifecycle } from '../../ports/app-lifecycle';

export function createAppLifecycle(): AppLifecycle {
  return {};
}
