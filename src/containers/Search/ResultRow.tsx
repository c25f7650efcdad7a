import { Keyboard, View } from 'react-native';

import { Icon } from '../../components/Icon';
import {
  getRecordLabel,
  RecordMarks,
} from '../../components/record/RecordMarks';
import { Row } from '../../components/Row';
import { formatItemPath } from '../../core/directories/directoryTree';
import type { SearchResult } from '../../core/search/createSearchIndex';
import { describeMatch } from '../../core/search/describeMatch';
import type { SearchEntry } from '../../core/search/searchEntry';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { selectDirectoryTree } from '../../reducers/directorySelectors';
import { HighlightedText } from './HighlightedText';
import { ResultTile } from './ResultTile';

interface ResultRowProps {
  entry: SearchEntry;
  result: SearchResult;
}

export function ResultRow({ entry, result }: ResultRowProps) {
  const { record } = entry;
  const openRecord = useOpenRecord();
  // A path changes when an ancestor does, so the index cannot hold it.
  const subtitle = useVaultSelector(state =>
    record.type === 'file' || record.type === 'directory'
      ? formatItemPath(selectDirectoryTree(state), record)
      : entry.subtitle,
  );
  const { title, detail } = describeMatch(entry, subtitle, result);
  const detailText = detail.map(segment => segment.text).join('');

  return (
    <Row
      aria-label={getRecordLabel(record, entry.title, detailText)}
      title={entry.title}
      leading={<ResultTile record={record} />}
      content={
        <>
          <HighlightedText
            variant="rowTitle"
            numberOfLines={2}
            segments={title}
          />
          {detailText !== '' && (
            <HighlightedText
              variant="secondary"
              color="textSecondary"
              numberOfLines={detail.some(segment => segment.isMatch) ? 2 : 1}
              segments={detail}
            />
          )}
        </>
      }
      trailing={
        <View className="flex-row items-center gap-1">
          <RecordMarks record={record} />
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      }
      onPress={() => {
        Keyboard.dismiss();
        openRecord(record);
      }}
    />
  );
}
