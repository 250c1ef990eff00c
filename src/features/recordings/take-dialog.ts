import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { Recording } from '../../core/model/recording';
import type { MenuAction } from '../../ui/menu-sheet';

export interface TakeDialog {
  kind: 'menu' | 'rename' | 'delete';
  take: Recording;
}

export type OpenTakeDialog = (dialog: TakeDialog) => void;

/** The actions that both a swipe and the menu offer. */
export function listEditActions(take: Recording, openDialog: OpenTakeDialog): MenuAction[] {
  return [
    { label: 'Rename', icon: Pencil, onPress: () => openDialog({ kind: 'rename', take }) },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => openDialog({ kind: 'delete', take }),
    },
  ];
}
