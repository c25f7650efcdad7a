import type { ReactNode } from 'react';

import {
  getRecordLabel,
  RecordMarks,
} from '../../components/record/RecordMarks';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { countItems, getContents } from '../../core/directories/directoryTree';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { VaultDirectory } from '../../models/files';
import { selectDirectoryTree } from '../../reducers/directorySelectors';
import { getDirectoryIcon } from './directoryIcons';

interface DirectoryRowProps {
  directory: VaultDirectory;
  /** Replaces the item count. */
  subtitle?: string;
  /** Replaces the chevron. */
  action?: ReactNode;
  onPress(): void;
}

export function DirectoryRow({
  directory,
  subtitle,
  action,
  onPress,
}: DirectoryRowProps) {
  const count = useVaultSelector(state =>
    countItems(getContents(selectDirectoryTree(state), directory.id)),
  );
  const detail =
    subtitle ??
    (count > 0 ? t('files.itemCount', { count }) : t('files.empty'));
  return (
    <Row
      aria-label={getRecordLabel(directory, directory.name, detail)}
      title={directory.name}
      subtitle={detail}
      numberOfLines={1}
      leading={
        <Tile
          palette={directory.palette}
          icon={getDirectoryIcon(directory.icon)}
        />
      }
      trailing={action ? <RecordMarks record={directory} /> : undefined}
      action={action}
      onPress={onPress}
    />
  );
}
