import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';

type ButtonProps = ComponentProps<typeof Button>;

export interface ActionPairProps {
  secondary?: ButtonProps;
  primary: ButtonProps;
}

/** A footer whose buttons stay mounted from phase to phase, so that keyboard focus is kept. */
export function ActionPair({ secondary, primary }: ActionPairProps): ReactNode {
  return (
    <ButtonRow>
      {secondary && <Button variant="secondary" {...secondary} />}
      <Button {...primary} />
    </ButtonRow>
  );
}
