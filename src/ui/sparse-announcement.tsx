import { memo, type ReactNode, useEffect, useState } from 'react';

import { Announcement } from './announcement';

const DEBOUNCE_MS = 700;
const COOLDOWN_MS = 2000;

/**
 * Follows `message` slowly enough for a screen reader, whose speech distracts the singer and
 * reaches the microphone: a text must persist to be spoken, and is followed by a pause.
 */
export const SparseAnnouncement = memo(function SparseAnnouncement({
  message,
}: {
  message: string;
}): ReactNode {
  const [spoken, setSpoken] = useState({ message: '', isCoolingDown: false });

  useEffect(() => {
    if (spoken.isCoolingDown || message === spoken.message) return undefined;
    const timer = setTimeout(
      () => setSpoken({ message, isCoolingDown: message !== '' }),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message, spoken]);

  useEffect(() => {
    if (!spoken.isCoolingDown) return undefined;
    const timer = setTimeout(() => setSpoken({ ...spoken, isCoolingDown: false }), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [spoken]);

  return <Announcement message={spoken.message} />;
});
