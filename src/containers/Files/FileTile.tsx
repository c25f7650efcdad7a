import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  getRecordLabel,
  RecordMarks,
} from '../../components/record/RecordMarks';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import {
  formatFileSummary,
  getFileKind,
} from '../../core/directories/fileText';
import type { VaultFile } from '../../models/files';
import { Thumbnail } from './Thumbnail';

interface FileTileProps {
  file: VaultFile;
  /** Replaces the type and size. */
  subtitle?: string;
  action: ReactNode;
  onPress(): void;
}

export function FileTile({
  file,
  subtitle = formatFileSummary(file),
  action,
  onPress,
}: FileTileProps) {
  return (
    <View>
      <SpringPressable
        aria-label={getRecordLabel(file, file.name, subtitle)}
        onPress={onPress}
        className="overflow-hidden rounded-group bg-surface"
      >
        <View className="aspect-[3/2] w-full">
          <Thumbnail fileId={file.thumbnailFileId} kind={getFileKind(file)} />
        </View>
        {(file.pinned || file.favourite) && (
          <View className="absolute right-2 top-2 rounded-full bg-surface p-1">
            <RecordMarks record={file} />
          </View>
        )}
        <View className="py-2.5 pl-3 pr-8">
          <Text
            variant="secondaryStrong"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {file.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </SpringPressable>
      <View className="absolute -right-1 bottom-1.5">{action}</View>
    </View>
  );
}
