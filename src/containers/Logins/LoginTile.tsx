import type { IconName } from '../../components/Icon';
import { Tile } from '../../components/Tile';
import { getLoginSummary } from '../../core/logins/getLoginSummary';
import type { ApiCredential, LoginRecord } from '../../models/logins';

export const API_CREDENTIAL_ICONS: Record<ApiCredential['kind'], IconName> = {
  token: 'code-braces',
  ssh: 'console',
  dbUrl: 'database-outline',
  other: 'key-variant',
};

interface LoginTileProps {
  record: LoginRecord;
  size?: 'regular' | 'large';
}

/** A login's monogram, or the icon of an API credential's kind. */
export function LoginTile({ record, size }: LoginTileProps) {
  return (
    <Tile
      palette={record.palette}
      size={size}
      name={getLoginSummary(record).title}
      icon={
        record.type === 'apiCredential'
          ? API_CREDENTIAL_ICONS[record.kind]
          : undefined
      }
    />
  );
}
