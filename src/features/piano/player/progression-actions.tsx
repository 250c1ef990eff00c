import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { Progression } from '../../../core/model/progression';
import { useTable } from '../../../live/storage/use-table';
import { progressionsTable } from '../../../storage/progressions';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { IconButton } from '../../../ui/icon-button';
import { MenuSheet, type MenuAction } from '../../../ui/menu-sheet';
import { navigateBack } from '../../../widgets/stack-screen';
import { usePlaybackOverrides } from '../use-playback-overrides';

export function ProgressionActions({ progression }: { progression: Progression }): ReactNode {
  const { id, name, builtIn } = progression;
  const saved = useTable(progressionsTable);
  const { clearOverrides } = usePlaybackOverrides();
  const [openModal, setOpenModal] = useState<'menu' | 'delete' | null>(null);

  const duplicateAction: MenuAction = {
    label: 'Duplicate',
    icon: Copy,
    onPress: () => router.navigate({ pathname: '/progressions/new', params: { sourceId: id } }),
  };
  if (builtIn || saved.status !== 'ready') return <IconButton {...duplicateAction} />;

  return (
    <>
      <IconButton
        label="Edit, duplicate or delete"
        icon={Ellipsis}
        onPress={() => setOpenModal('menu')}
      />
      {openModal === 'menu' && (
        <MenuSheet
          title={name}
          actions={[
            {
              label: 'Edit',
              icon: Pencil,
              onPress: () => router.navigate(`/progressions/${id}/edit`),
            },
            duplicateAction,
            {
              label: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => setOpenModal('delete'),
            },
          ]}
          onClose={() => setOpenModal(null)}
        />
      )}
      {openModal === 'delete' && (
        <ConfirmDialog
          title="Delete this progression?"
          message={`“${name}” can’t be brought back afterwards.`}
          confirmLabel="Delete"
          onConfirm={() => {
            navigateBack('/progressions');
            saved.table.deleteRow(id);
            clearOverrides(id);
          }}
          onCancel={() => setOpenModal(null)}
        />
      )}
    </>
  );
}
