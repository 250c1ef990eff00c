import { AccessibilityInfo } from 'react-native';

/** Returns a function that lists what a phone's screen reader has been told since this call. */
export function recordAnnouncements() {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  return () => announce.mock.calls.map(([message]) => message);
}
