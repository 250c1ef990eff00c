import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import type { PremiumRequest } from '../../live/premium/premium';
import { useRuntime } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import { Button, type ButtonVariant } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Notice } from '../../ui/notice';
import { navigateBack } from '../../widgets/stack-screen';
import { OutcomeNotice } from './outcome-notice';

export function PurchaseControls(): ReactNode {
  const { premium } = useRuntime();
  const { isPremium } = useSettings();
  const { pendingRequest, outcome } = useStore(premium.store);
  useEffect(() => () => premium.clearOutcome(), [premium]);

  function renderRequestButton(
    request: PremiumRequest,
    label: string,
    variant: ButtonVariant,
  ): ReactNode {
    return (
      <Button
        label={label}
        variant={variant}
        isBusy={pendingRequest === request}
        isDisabled={pendingRequest !== null && pendingRequest !== request}
        onPress={() => void premium.sendRequest(request)}
      />
    );
  }

  if (!premium.isAvailable && !isPremium) {
    return (
      <Notice message="Purchases are not available in this build. Every practice tool is free." />
    );
  }
  return (
    <>
      {outcome && <OutcomeNotice outcome={outcome} />}
      {isPremium ? (
        <Button label="Done" onPress={() => navigateBack()} />
      ) : (
        <ButtonRow>
          {renderRequestButton('restore', 'Restore', 'secondary')}
          {renderRequestButton('purchase', 'Buy', 'primary')}
        </ButtonRow>
      )}
    </>
  );
}
