import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { getDescendants } from '../../core/directories/directoryTree';
import { formatContentCounts } from '../../core/directories/fileText';
import { useToast } from '../../hooks/useToast';
import { useVaultDispatch, useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { DirectoryItem } from '../../models/files';
import { selectDirectoryTree } from '../../reducers/directorySelectors';
import { deleteItem } from '../../reducers/directoryThunks';
import { updateRecord } from '../../reducers/recordThunks';

interface ItemSheetProps {
  item: DirectoryItem;
  onClose(): void;
}

function ItemActionSheet({
  item,
  onDelete,
  onClose,
}: ItemSheetProps & { onDelete(): void }) {
  const navigation = useNavigation();
  const dispatch = useVaultDispatch();
  const { showError } = useToast();
  const { id: recordId, favourite, pinned } = item;
  const changeFlags = (flags: { favourite?: boolean; pinned?: boolean }) =>
    dispatch(updateRecord(item, flags)).catch(showError);

  const actions: SheetAction[] = [
    {
      title: t(favourite ? 'record.removeFavourite' : 'record.addFavourite'),
      icon: favourite ? 'star-off-outline' : 'star-outline',
      onPress: () => changeFlags({ favourite: !favourite }),
    },
    {
      title: t(pinned ? 'record.unpin' : 'record.pin'),
      icon: pinned ? 'pin-off-outline' : 'pin-outline',
      onPress: () => changeFlags({ pinned: !pinned }),
    },
    {
      title: t(item.type === 'file' ? 'files.rename' : 'files.renameDirectory'),
      icon: 'pencil-outline',
      onPress:
        item.type === 'file'
          ? () => navigation.navigate('RenameFile', { recordId })
          : () => navigation.navigate('DirectoryEditor', { recordId }),
    },
    {
      title: t('files.move'),
      icon: 'folder-move-outline',
      onPress: () => navigation.navigate('MoveItem', { recordId }),
    },
    {
      title: t('actions.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: onDelete,
    },
  ];
  return <ActionSheet title={item.name} actions={actions} onClose={onClose} />;
}

function DeleteItemSheet({
  item,
  onDeleted,
  onClose,
}: ItemSheetProps & { onDeleted(): void }) {
  const dispatch = useVaultDispatch();
  const { showToast, showError } = useToast();
  const tree = useVaultSelector(selectDirectoryTree);
  const contents = formatContentCounts(getDescendants(tree, item.id));

  async function confirmDelete() {
    await dispatch(deleteItem(item.id));
    showToast(t('record.deleted'));
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t('record.deleteTitle', { name: item.name })}
      body={
        contents
          ? t('files.deleteContentsBody', { contents })
          : t('record.deleteBody')
      }
      confirmLabel={t('actions.delete')}
      onConfirm={() => confirmDelete().catch(showError)}
      onClose={onClose}
    />
  );
}

/** The menu of a file or directory. The caller renders `itemMenu`. */
export function useItemMenu(onDeleted?: (item: DirectoryItem) => void) {
  const [state, setState] = useState<{
    item: DirectoryItem;
    sheet: 'actions' | 'delete';
  } | null>(null);

  function renderSheet({ item, sheet }: NonNullable<typeof state>) {
    const props = { item, onClose: () => setState(null) };
    return sheet === 'actions' ? (
      <ItemActionSheet
        {...props}
        onDelete={() => setState({ item, sheet: 'delete' })}
      />
    ) : (
      <DeleteItemSheet {...props} onDeleted={() => onDeleted?.(item)} />
    );
  }

  return {
    openItemMenu: (item: DirectoryItem) => setState({ item, sheet: 'actions' }),
    itemMenu: state && renderSheet(state),
  };
}
