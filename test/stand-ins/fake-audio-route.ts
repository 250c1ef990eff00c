export function createFakeAudioRoute() {
  return {};
}
