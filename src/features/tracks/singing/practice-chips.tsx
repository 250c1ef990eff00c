import type { ReactNode } from 'react';

import { isTooLongToAnalyze } from '../../../core/tracks/track';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { LoopChip, type LoopChipProps } from './loop-chip';
import { SpeedChip } from './speed-chip';

/** A low window has room for only one row, so its labels are short. */
export function PracticeChips(props: LoopChipProps): ReactNode {
  const { track, onUpdateTrack, playback } = props;
  const { isCompact } = useWindowLayout();
  const canHaveGuide = !isTooLongToAnalyze(track);
  return (
    <Row canWrap>
      <LoopChip {...props} />
      <SpeedChip playback={playback} hasShortLabel={isCompact} />
      <Chip
        label={isCompact ? 'Guide' : 'Guide line'}
        accessibleLabel="Guide line"
        isSelected={track.isGuideOn && canHaveGuide}
        isDisabled={!canHaveGuide}
        onPress={() => onUpdateTrack({ isGuideOn: !track.isGuideOn })}
      />
    </Row>
  );
}
