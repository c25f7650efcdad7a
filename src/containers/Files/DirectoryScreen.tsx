import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { MissingRecordScreen } from '../../components/record/DetailScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { countItems, getContents } from '../../core/directories/directoryTree';
import { useRecord } from '../../hooks/useRecord';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { selectDirectoryTree } from '../../reducers/directorySelectors';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { Breadcrumb } from './Breadcrumb';
import { createContentRows } from './contentRows';
import { ImportPanel } from './ImportPanel';
import { RowList, useColumnCount } from './RowList';
import { useAddMenu } from './useAddMenu';
import { useItemMenu } from './useItemMenu';

export function DirectoryScreen({
  route,
  navigation,
}: VaultScreenProps<'Directory'>) {
  const { directoryId } = route.params;
  const { bottom } = useSafeAreaInsets();
  const columnCount = useColumnCount();
  const tree = useVaultSelector(selectDirectoryTree);
  const directory = useRecord(['directory'], directoryId ?? '');
  const name = directory?.name ?? t('files.root');
  const addLabel = t('files.addMenu', { name });
  const { addMenu, openAddMenu } = useAddMenu({ title: addLabel, directoryId });
  const { itemMenu, openItemMenu } = useItemMenu(item => {
    if (item.id === directoryId) {
      navigation.goBack();
    }
  });

  if (directoryId && !directory) {
    return <MissingRecordScreen />;
  }
  const contents = getContents(tree, directoryId);

  function openAncestor(ancestorId: string | null) {
    const openIds = navigation
      .getState()
      .routes.flatMap(({ name, params }) =>
        name === 'Directory' && params && 'directoryId' in params
          ? [params.directoryId]
          : [],
      );
    // An ancestor that is not open takes the position of the first directory
    // screen, so that Back never leads to one of its descendants.
    if (!openIds.includes(ancestorId) && openIds.length > 1) {
      navigation.pop(openIds.length - 1);
    }
    navigation.popTo('Directory', { directoryId: ancestorId });
  }

  return (
    <Screen>
      <ScreenHeader title={name} onLeave={navigation.goBack}>
        {directory && (
          <IconButton
            icon="dots-horizontal"
            label={t('actions.more')}
            onPress={() => openItemMenu(directory)}
          />
        )}
        <View className="pl-1 pr-2.5">
          <IconButton
            variant="accent"
            icon="plus"
            label={addLabel}
            onPress={openAddMenu}
          />
        </View>
      </ScreenHeader>
      {directory && <Breadcrumb directory={directory} onOpen={openAncestor} />}
      <View className="flex-1" style={{ paddingBottom: bottom }}>
        {countItems(contents) === 0 ? (
          <EmptyState
            icon="file-plus-outline"
            shape="page"
            paletteName="cobalt"
            title={t('files.emptyTitle')}
            body={t('files.emptyBody')}
            addLabel={t('files.add')}
            onAdd={openAddMenu}
          />
        ) : (
          <RowList
            rows={createContentRows(contents, columnCount, {
              onOpenMenu: openItemMenu,
            })}
          />
        )}
        <ImportPanel />
      </View>
      {addMenu}
      {itemMenu}
    </Screen>
  );
}
