export function createFakePlayerFactory() {
  return {};
}
