import { memo, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

import { expandAccidentals } from '../core/music/note-names';

/** Screen readers speak changes to a live region, but not the text that it is inserted with. */
const INSERTION_DELAY_MS = 150;

/** Speaks `message` through VoiceOver or TalkBack when it changes. Browsers use live regions. */
export function usePhoneAnnouncement(message: string): void {
  useEffect(() => {
    if (message !== '') AccessibilityInfo.announceForAccessibility(expandAccidentals(message));
  }, [message]);
}

function LiveRegion({ message }: { message: string }): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), INSERTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Text aria-live="polite" style={styles.invisible}>
      {isReady ? expandAccidentals(message) : ''}
    </Text>
  );
}

/** Invisible. A screen reader speaks `message` each time it changes to a non-empty text. */
export const Announcement = memo(function Announcement({
  message,
}: {
  message: string;
}): ReactNode {
  usePhoneAnnouncement(message);
  return Platform.OS === 'web' ? <LiveRegion message={message} /> : null;
});

const styles = StyleSheet.create({
  invisible: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
