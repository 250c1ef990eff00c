import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { useIsNarrow } from './use-is-narrow';

type ButtonProps = ComponentProps<typeof Button>;

export interface ActionPairProps {
  secondary?: ButtonProps;
  primary: ButtonProps;
}

/** A footer whose buttons stay mounted from phase to phase, so that keyboard focus is kept. */
export function ActionPair({ secondary, primary }: ActionPairProps): ReactNode {
  const iconOverride = useIsNarrow() && secondary ? { icon: undefined } : {};
  return (
    <ButtonRow>
      {secondary && <Button variant="secondary" {...secondary} {...iconOverride} />}
      <Button {...primary} {...iconOverride} />
    </ButtonRow>
  );
}
