import { memo, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

import { expandAccidentals } from '../core/music/note-names';

/** Speaks `message` through VoiceOver or TalkBack when it changes. Browsers use live regions. */
export function usePhoneAnnouncement(message: string): void {
  useEffect(() => {
    if (message !== '') AccessibilityInfo.announceForAccessibility(expandAccidentals(message));
  }, [message]);
}

/** Invisible. A screen reader speaks `message` each time it changes to a non-empty text. */
export const Announcement = memo(function Announcement({
  message,
}: {
  message: string;
}): ReactNode {
  usePhoneAnnouncement(message);
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" style={styles.invisible}>
      {expandAccidentals(message)}
    </Text>
  );
});

const styles = StyleSheet.create({
  invisible: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
