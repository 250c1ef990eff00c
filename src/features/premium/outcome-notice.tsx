import type { ReactNode } from 'react';

import type { PremiumOutcome } from '../../live/premium/premium';
import { Notice, type NoticeSeverity } from '../../ui/notice';

const NOTICES: Record<PremiumOutcome['type'], [NoticeSeverity, string]> = {
  purchased: ['success', 'Thank you! Premium is unlocked.'],
  restored: ['success', 'Your purchase is restored. Premium is unlocked.'],
  canceled: ['info', 'The purchase was cancelled. Nothing has changed.'],
  refused: ['error', 'The store declined the purchase. Check your payment method and try again.'],
  'not-owned': [
    'info',
    'No earlier purchase was found. Check that you are signed in to the store account you bought it with.',
  ],
  timeout: [
    'error',
    'The store has not answered. Check your connection and try again. If a payment does go through, Premium unlocks by itself.',
  ],
  error: ['error', 'That did not work. Please try again.'],
};

export function OutcomeNotice({ outcome }: { outcome: PremiumOutcome }): ReactNode {
  const [severity, message] = NOTICES[outcome.type];
  const detail = outcome.type === 'error' ? ` The store said: ${outcome.message}` : '';
  return <Notice severity={severity} message={message + detail} />;
}
