import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';

import type { Recording } from '../../core/model/recording';
import type { Playback } from '../../live/playback/playback';
import { useRuntime } from '../../live/runtime-context';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { SwipeRow } from '../../ui/swipe-row';
import { openReview } from '../../widgets/recorder/open-review';
import { TakePlayButton } from '../../widgets/recorder/take-play-button';
import { formatTakeDetails } from './take-details';
import { listEditActions, type OpenTakeDialog } from './take-dialog';

interface TakeRowProps {
  take: Recording;
  playback: Playback;
  openDialog: OpenTakeDialog;
}

export const TakeRow = memo(function TakeRow({
  take,
  playback,
  openDialog,
}: TakeRowProps): ReactNode {
  const { clock } = useRuntime().services;
  return (
    <SwipeRow actions={listEditActions(take, openDialog)}>
      {(isSwiped) => (
        <ListRow
          title={take.name}
          subtitle={formatTakeDetails(take, clock.getDate())}
          onPress={() => {
            if (!isSwiped) openReview(take);
          }}
          leading={<TakePlayButton take={take} playback={playback} />}
          trailing={
            <IconButton
              label={`More for ${take.name}`}
              icon={Ellipsis}
              color="textMuted"
              onPress={() => openDialog({ kind: 'menu', take })}
            />
          }
        />
      )}
    </SwipeRow>
  );
});
