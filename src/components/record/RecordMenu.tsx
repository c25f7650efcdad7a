import { useState } from 'react';

import { useToast } from '../../hooks/useToast';
import { useVaultDispatch } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { CommonFields } from '../../models/recordBase';
import { commitRecords } from '../../reducers/recordThunks';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';

type Flags = Pick<CommonFields, 'favourite' | 'pinned'>;

interface RecordMenuProps {
  /** Null while the record is not stored, which hides Delete. */
  recordId: string | null;
  name: string;
  flags: Flags;
  /** Listed before Pin and Delete. */
  actions?: SheetAction[];
  onFlagsChange(changes: Partial<Flags>): void;
  onDeleted(): void;
}

/** A header's star and menu: favourite, pin and confirmed delete. */
export function RecordMenu({
  recordId,
  name,
  flags: { favourite, pinned },
  actions = [],
  onFlagsChange,
  onDeleted,
}: RecordMenuProps) {
  const dispatch = useVaultDispatch();
  const { showToast, showError } = useToast();
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);

  const pinAction: SheetAction = {
    title: t(pinned ? 'record.unpin' : 'record.pin'),
    icon: pinned ? 'pin-off-outline' : 'pin-outline',
    onPress: () => onFlagsChange({ pinned: !pinned }),
  };
  const deleteAction: SheetAction = {
    title: t('actions.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => setSheet('delete'),
  };

  async function deleteRecord(id: string) {
    await dispatch(commitRecords({ deleteRecordIds: [id] }));
    showToast(t('record.deleted'));
    onDeleted();
  }

  return (
    <>
      <IconButton
        variant={favourite ? 'highlighted' : 'plain'}
        icon={favourite ? 'star' : 'star-outline'}
        label={t(favourite ? 'record.removeFavourite' : 'record.addFavourite')}
        onPress={() => onFlagsChange({ favourite: !favourite })}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('actions.more')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={name}
          actions={[...actions, pinAction, ...(recordId ? [deleteAction] : [])]}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'delete' && recordId && (
        <ConfirmSheet
          title={t('record.deleteTitle', { name })}
          body={t('record.deleteBody')}
          confirmLabel={t('actions.delete')}
          onConfirm={() => deleteRecord(recordId).catch(showError)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
