import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { formatDate } from '../../../core/text/dates';
import { formatClockTime } from '../../../core/text/quantities';
import { MAX_TRACK_NAME_LENGTH, type Track } from '../../../core/tracks/track';
import { useRuntime } from '../../../live/runtime-context';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { MenuSheet } from '../../../ui/menu-sheet';
import { RenameDialog } from '../../../ui/rename-dialog';

interface TrackRowProps {
  track: Track;
  onOpen: () => void;
  onRename: (name: string) => void;
  onDelete: () => void;
}

export function TrackRow({ track, onOpen, onRename, onDelete }: TrackRowProps): ReactNode {
  const { clock } = useRuntime().services;
  const [panel, setPanel] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closePanel = (): void => setPanel(null);
  const { displayName, durationSec, importedAt } = track;
  const dateText = formatDate(new Date(importedAt), clock.getDate());
  const menuActions = [
    { label: 'Rename', icon: Pencil, onPress: () => setPanel('rename') },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setPanel('delete') },
  ];

  return (
    <>
      <ListRow
        title={displayName}
        subtitle={`${formatClockTime(durationSec)} · added ${dateText}`}
        onPress={onOpen}
        trailing={
          <IconButton
            label={`More for ${displayName}`}
            icon={Ellipsis}
            color="textMuted"
            onPress={() => setPanel('menu')}
          />
        }
      />
      {panel === 'menu' && (
        <MenuSheet title={displayName} actions={menuActions} onClose={closePanel} />
      )}
      {panel === 'rename' && (
        <RenameDialog
          title="Rename track"
          initialName={displayName}
          maxLength={MAX_TRACK_NAME_LENGTH}
          onCancel={closePanel}
          onRename={(name) => {
            closePanel();
            onRename(name);
          }}
        />
      )}
      {panel === 'delete' && (
        <ConfirmDialog
          title="Delete this track?"
          message={`“${displayName}” is removed from the app. Your takes and the original file stay.`}
          confirmLabel="Delete"
          onCancel={closePanel}
          onConfirm={() => {
            closePanel();
            onDelete();
          }}
        />
      )}
    </>
  );
}
