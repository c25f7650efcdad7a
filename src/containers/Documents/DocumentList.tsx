import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddRow } from '../../components/AddRow';
import { NoFavourites } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import {
  formatItemPath,
  getContents,
  getFavourites,
  type DirectoryTree,
} from '../../core/directories/directoryTree';
import { t } from '../../i18n';
import type { IdentityDocument, MedicalCard } from '../../models/documents';
import { createContentRows } from '../Files/contentRows';
import {
  createGridRows,
  RowList,
  useColumnCount,
  type ListRow,
} from '../Files/RowList';
import { useItemMenu } from '../Files/useItemMenu';
import { DocumentTile } from './DocumentFace';
import { MedicalCardRow } from './MedicalCardRow';

function createSingleRow(key: string, element: ReactElement): ListRow {
  return { key, type: key, render: () => element };
}

/** An empty section shows `addRow` in a group, or without one is left out. */
function createSection(
  title: string,
  rows: ListRow[],
  addRow?: ReactElement | false,
): ListRow[] {
  const label = createSingleRow(title, <SectionLabel>{title}</SectionLabel>);
  if (rows.length > 0) {
    return [label, ...rows];
  }
  const addGroup = (
    <View className="pb-3">
      <Group>{addRow}</Group>
    </View>
  );
  return addRow ? [label, createSingleRow(`${title}.add`, addGroup)] : [];
}

interface DocumentListProps {
  documents: IdentityDocument[];
  medicalCard: MedicalCard | undefined;
  tree: DirectoryTree;
  filter: 'all' | 'favourites';
  onShowAll(): void;
  onAddFile(): void;
}

export function DocumentList({
  documents,
  medicalCard,
  tree,
  filter,
  onShowAll,
  onAddFile,
}: DocumentListProps) {
  const navigation = useNavigation();
  const { itemMenu, openItemMenu } = useItemMenu();
  const columnCount = useColumnCount();
  const showsAll = filter === 'all';

  const documentRows = createGridRows(
    'documents',
    documents.filter(document => showsAll || document.favourite),
    columnCount,
    document => (
      <DocumentTile
        document={document}
        onPress={() =>
          navigation.navigate('DocumentDetail', { recordId: document.id })
        }
      />
    ),
  );
  const medicalRows =
    showsAll || medicalCard?.favourite
      ? [createSingleRow('medical', <MedicalCardRow card={medicalCard} />)]
      : [];
  const fileRows = createContentRows(
    showsAll ? getContents(tree, null) : getFavourites(tree),
    columnCount,
    {
      onOpenMenu: openItemMenu,
      getSubtitle: showsAll ? undefined : item => formatItemPath(tree, item),
    },
  );

  const identitySection = createSection(
    t('documents.identitySection'),
    documentRows,
    showsAll && (
      <AddRow
        title={t('documents.addIdentityDocument')}
        onPress={() => navigation.navigate('DocumentEditor')}
      />
    ),
  );
  const medicalSection = createSection(t('medical.section'), medicalRows);
  const rows = [
    ...(medicalCard?.pinned
      ? [...medicalSection, ...identitySection]
      : [...identitySection, ...medicalSection]),
    ...createSection(
      t('files.root'),
      fileRows,
      showsAll && (
        <Row
          icon="plus"
          color="accentText"
          title={t('files.add')}
          subtitle={t('files.emptyTitle')}
          trailing={null}
          onPress={onAddFile}
        />
      ),
    ),
  ];

  return (
    <>
      {rows.length === 0 ? (
        <NoFavourites onShowAll={onShowAll} />
      ) : (
        <RowList key={filter} rows={rows} />
      )}
      {itemMenu}
    </>
  );
}
