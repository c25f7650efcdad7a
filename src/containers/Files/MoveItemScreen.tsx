import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MissingRecordScreen } from '../../components/record/DetailScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { getContents, getParent } from '../../core/directories/directoryTree';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRecord } from '../../hooks/useRecord';
import { useToast } from '../../hooks/useToast';
import { useVaultDispatch, useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { selectDirectoryTree } from '../../reducers/directorySelectors';
import { moveItem } from '../../reducers/directoryThunks';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { Breadcrumb } from './Breadcrumb';
import { createDirectoryRows } from './contentRows';
import { DirectoryRow } from './DirectoryRow';
import { RowList } from './RowList';

export function MoveItemScreen({
  route,
  navigation,
}: VaultScreenProps<'MoveItem'>) {
  const { recordId } = route.params;
  const dispatch = useVaultDispatch();
  const { showToast, showError } = useToast();
  const { isBusy, runExclusively } = useExclusiveAction();
  const tree = useVaultSelector(selectDirectoryTree);
  const item = useRecord(['directory', 'file'], recordId);
  const [originId] = useState((item && getParent(tree, item)?.id) ?? null);
  const [targetId, setTargetId] = useState(originId);
  if (!item) {
    return <MissingRecordScreen />;
  }

  const target = targetId ? tree.directoriesById.get(targetId) : undefined;
  // Without the moved directory, none of its descendants can be reached either.
  const directories = getContents(tree, targetId).directories.filter(
    ({ id }) => id !== recordId,
  );
  const isAtOrigin = targetId === originId;

  async function moveToTarget() {
    await dispatch(moveItem(recordId, targetId));
    showToast(t('files.moved', { name: target?.name ?? t('files.root') }));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('files.moveTitle', { name: item.name })}
        leaveAction="close"
        onLeave={navigation.goBack}
      >
        <IconButton
          icon="folder-plus-outline"
          label={t('files.newDirectory')}
          onPress={() =>
            navigation.navigate('DirectoryEditor', { parentId: targetId })
          }
        />
      </ScreenHeader>
      <Breadcrumb directory={target} onOpen={setTargetId} />
      {directories.length === 0 ? (
        <View className="flex-1 items-center justify-center gap-2">
          <Icon name="folder-open-outline" size={48} color="textSecondary" />
          <Text color="textSecondary">{t('files.noDirectories')}</Text>
        </View>
      ) : (
        <RowList
          key={targetId}
          rows={createDirectoryRows(directories, directory => (
            <DirectoryRow
              directory={directory}
              onPress={() => setTargetId(directory.id)}
            />
          ))}
        />
      )}
      <Footer>
        <Button
          label={t(isAtOrigin ? 'files.alreadyHere' : 'files.moveHere')}
          isDisabled={isAtOrigin}
          isBusy={isBusy}
          onPress={() => runExclusively(moveToTarget).catch(showError)}
        />
      </Footer>
    </Screen>
  );
}
