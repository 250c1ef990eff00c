export function createFakeHaptics() {
  return {};
}
