import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupItem } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import type { DirectoryContents } from '../../core/directories/directoryTree';
import { t } from '../../i18n';
import type { DirectoryItem, VaultDirectory } from '../../models/files';
import { DirectoryRow } from './DirectoryRow';
import { FileTile } from './FileTile';
import { createGridRows, type ListRow } from './RowList';

interface ItemOptions {
  onOpenMenu(item: DirectoryItem): void;
  getSubtitle?(item: DirectoryItem): string;
}

function ItemView({
  item,
  onOpenMenu,
  getSubtitle,
}: ItemOptions & { item: DirectoryItem }) {
  const navigation = useNavigation();
  const subtitle = getSubtitle?.(item);
  const menuButton = (
    <IconButton
      variant="subtle"
      icon="dots-vertical"
      label={t('files.actionsFor', { name: item.name })}
      onPress={() => onOpenMenu(item)}
    />
  );
  return item.type === 'file' ? (
    <FileTile
      file={item}
      subtitle={subtitle}
      action={menuButton}
      onPress={() => navigation.navigate('FilePreview', { recordId: item.id })}
    />
  ) : (
    <DirectoryRow
      directory={item}
      subtitle={subtitle}
      action={menuButton}
      onPress={() => navigation.navigate('Directory', { directoryId: item.id })}
    />
  );
}

/** Lays `directories` out as one rounded group. */
export function createDirectoryRows(
  directories: readonly VaultDirectory[],
  renderDirectory: (directory: VaultDirectory) => ReactElement,
): ListRow[] {
  return directories.map((directory, index) => {
    const isLast = index === directories.length - 1;
    return {
      key: `directory.${directory.id}`,
      type: 'directory',
      render: () => (
        <View className={isLast ? 'pb-3' : 'pb-0'}>
          <GroupItem isFirst={index === 0} isLast={isLast}>
            {renderDirectory(directory)}
          </GroupItem>
        </View>
      ),
    };
  });
}

/** The directories as a group, then the files as a grid of thumbnails. */
export function createContentRows(
  { directories, files }: DirectoryContents,
  columnCount: number,
  options: ItemOptions,
): ListRow[] {
  const renderItem = (item: DirectoryItem) => (
    <ItemView item={item} {...options} />
  );
  return [
    ...createDirectoryRows(directories, renderItem),
    ...createGridRows('files', files, columnCount, renderItem),
  ];
}
