export function createFakeSpeaker() {
  return {};
}
