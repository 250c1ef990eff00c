import Hand from 'lucide-react-native/icons/hand';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import type { Player } from './use-player';

export function TransportControls({ player: { mode, toggleMode } }: { player: Player }): ReactNode {
  return (
    <ButtonRow>
      <Button
        label={mode === 'practicing' ? 'Finish' : 'Practise'}
        icon={mode === 'practicing' ? Square : Hand}
        variant="secondary"
        onPress={() => toggleMode('practicing')}
      />
      <Button
        label={mode === 'playing' ? 'Stop' : 'Play'}
        icon={mode === 'playing' ? Square : Play}
        onPress={() => toggleMode('playing')}
      />
    </ButtonRow>
  );
}
