import { View } from 'react-native';

import { t } from '../../i18n';
import type { CommonFields } from '../../models/recordBase';
import { Icon } from '../Icon';

type Flags = Pick<CommonFields, 'favourite' | 'pinned'>;

/** The pin and star on a card, tile or row. */
export function RecordMarks({ record }: { record: Flags }) {
  if (!record.pinned && !record.favourite) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1">
      {record.pinned && <Icon name="pin" size={16} />}
      {record.favourite && <Icon name="star" size={16} />}
    </View>
  );
}

/** Joins `texts` and the record's marks into a screen-reader label. */
export function getRecordLabel(record: Flags, ...texts: string[]): string {
  return [
    ...texts,
    record.pinned && t('record.pinned'),
    record.favourite && t('record.favourite'),
  ]
    .filter(Boolean)
    .join(', ');
}
