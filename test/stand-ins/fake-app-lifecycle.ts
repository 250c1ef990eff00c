export function createFakeAppLifecycle() {
  return {};
}
