import clsx from 'clsx';
import { View } from 'react-native';

import { Group } from '../../components/Group';
import { Icon, type IconName } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import type { MergePlan } from '../../core/backup/planMerge';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { t } from '../../i18n';
import type { RecordType, VaultRecord } from '../../models/vaultRecord';

const KINDS = [
  ['wallet', 'wallet-outline'],
  ['logins', 'key-outline'],
  ['documents', 'card-account-details-outline'],
  ['files', 'file-outline'],
  ['directories', 'folder-outline'],
  ['notes', 'note-text-outline'],
] as const;

const KIND_BY_TYPE: Record<RecordType, (typeof KINDS)[number][0]> = {
  paymentCard: 'wallet',
  bankAccount: 'wallet',
  loyaltyCard: 'wallet',
  licence: 'wallet',
  login: 'logins',
  apiCredential: 'logins',
  identityDocument: 'documents',
  medicalCard: 'documents',
  file: 'files',
  directory: 'directories',
  note: 'notes',
};

interface CountProps {
  icon: IconName;
  label: string;
  count: number;
}

function CountCell({ icon, label, count }: CountProps) {
  const isNarrow = useIsNarrow();
  return (
    <View
      accessible
      aria-label={`${label}: ${count}`}
      className={clsx(
        'items-center gap-0.5 px-1 py-2',
        isNarrow ? 'w-1/2' : 'min-w-[33%] grow',
      )}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon
          name={icon}
          size={20}
          color={count > 0 ? 'accentText' : 'textSecondary'}
        />
        <Text variant="heading" color={count > 0 ? 'text' : 'textSecondary'}>
          {t('backup.count', { count })}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

function CountRow({ icon, label, count }: CountProps) {
  return (
    <View
      accessible
      aria-label={`${label}: ${count}`}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2"
    >
      <Icon name={icon} />
      <Text variant="rowTitle" className="flex-1">
        {label}
      </Text>
      <Text color="textSecondary">{t('backup.count', { count })}</Text>
    </View>
  );
}

/** How many records of each kind a backup holds. */
export function ContentsGroup({
  title,
  records,
}: {
  title: string;
  records: VaultRecord[];
}) {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <View className="flex-row flex-wrap rounded-group bg-surface py-2">
        {KINDS.map(([kind, icon]) => (
          <CountCell
            key={kind}
            icon={icon}
            label={t(`backup.kinds.${kind}`)}
            count={
              records.filter(({ type }) => KIND_BY_TYPE[type] === kind).length
            }
          />
        ))}
      </View>
    </View>
  );
}

export function ChangesGroup({
  title,
  plan,
}: {
  title: string;
  plan: MergePlan;
}) {
  const changes = [
    ['added', 'plus-circle-outline', plan.added.length],
    ['updated', 'update', plan.updated.length],
    ['repaired', 'wrench-outline', plan.repaired.length],
    ['unchanged', 'check-circle-outline', plan.unchangedCount],
  ] as const;
  return (
    <Group title={title}>
      {changes
        .filter(([, , count]) => count > 0)
        .map(([change, icon, count]) => (
          <CountRow
            key={change}
            icon={icon}
            label={t(`restore.${change}`)}
            count={count}
          />
        ))}
    </Group>
  );
}
