import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import type { OwnPattern } from '../../../core/model/warm-up';
import { formatPattern } from '../../../core/warm-ups/pattern-text';
import type { Table } from '../../../storage/table';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { PatternDialog } from './pattern-dialog';

interface OwnPatternRowProps {
  pattern: OwnPattern;
  table: Table<OwnPattern>;
}

export function OwnPatternRow({ pattern, table }: OwnPatternRowProps): ReactNode {
  const { id, name, degrees } = pattern;
  const [openModal, setOpenModal] = useState<'edit' | 'delete' | null>(null);
  return (
    <>
      <ListRow
        title={name}
        subtitle={formatPattern(degrees)}
        onPress={() => router.navigate(`/warm-ups/${id}`)}
        trailing={
          <>
            <IconButton
              label={`Edit ${name}`}
              icon={Pencil}
              color="textMuted"
              onPress={() => setOpenModal('edit')}
            />
            <IconButton
              label={`Delete ${name}`}
              icon={Trash}
              color="textMuted"
              onPress={() => setOpenModal('delete')}
            />
          </>
        }
      />
      {openModal === 'edit' && (
        <PatternDialog pattern={pattern} onSave={table.putRow} onClose={() => setOpenModal(null)} />
      )}
      {openModal === 'delete' && (
        <ConfirmDialog
          title="Delete this pattern?"
          message={`“${name}” will be removed. Its results stay in History.`}
          confirmLabel="Delete"
          onConfirm={() => table.deleteRow(id)}
          onCancel={() => setOpenModal(null)}
        />
      )}
    </>
  );
}
