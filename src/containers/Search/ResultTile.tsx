import type { IconName } from '../../components/Icon';
import { Tile } from '../../components/Tile';
import { WALLET_ICONS } from '../../components/wallet/walletIcons';
import { getFileKind } from '../../core/directories/fileText';
import type { LoginRecord } from '../../models/logins';
import type { VaultRecord } from '../../models/vaultRecord';
import { DOCUMENT_ICONS } from '../Documents/DocumentFace';
import { getDirectoryIcon } from '../Files/directoryIcons';
import { LoginTile } from '../Logins/LoginTile';

function getIcon(record: Exclude<VaultRecord, LoginRecord>): IconName {
  switch (record.type) {
    case 'identityDocument':
      return DOCUMENT_ICONS[record.documentType];
    case 'medicalCard':
      return 'medical-bag';
    case 'directory':
      return getDirectoryIcon(record.icon);
    case 'file':
      return getFileKind(record) === 'pdf'
        ? 'file-document-outline'
        : 'image-outline';
    case 'note':
      return record.mode === 'checklist'
        ? 'format-list-checks'
        : 'note-text-outline';
    default:
      return WALLET_ICONS[record.type];
  }
}

export function ResultTile({ record }: { record: VaultRecord }) {
  return record.type === 'login' || record.type === 'apiCredential' ? (
    <LoginTile record={record} />
  ) : (
    <Tile palette={record.palette} icon={getIcon(record)} />
  );
}
