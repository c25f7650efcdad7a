import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { MissingRecordScreen } from '../../components/record/DetailScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { getFileKind } from '../../core/directories/fileText';
import { DamagedFileError, StorageFullError } from '../../core/errors';
import { getErrorMessage } from '../../core/getErrorMessage';
import { useRecord } from '../../hooks/useRecord';
import { useToast } from '../../hooks/useToast';
import { useVaultDispatch } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { VaultFile } from '../../models/files';
import { updateRecord } from '../../reducers/recordThunks';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';
import { PreviewFailure } from './PreviewFailure';
import { useDecryptedFile } from './useDecryptedFile';
import { useItemMenu } from './useItemMenu';

function FileContent({ file, onRetry }: { file: VaultFile; onRetry(): void }) {
  const content = useDecryptedFile(file);
  switch (content.status) {
    case 'loading':
      return (
        <View className="flex-1 justify-center gap-3 px-16 pb-12">
          <Text color="textSecondary" className="text-center">
            {t('files.preview.decrypting')}
          </Text>
          <ProgressBar
            label={t('files.preview.decrypting')}
            fraction={content.fraction}
          />
        </View>
      );
    case 'failed':
      return content.error instanceof DamagedFileError ? (
        <PreviewFailure body={t('files.preview.damaged')} />
      ) : (
        <PreviewFailure
          body={
            content.error instanceof StorageFullError
              ? t('files.preview.storageFull')
              : getErrorMessage(content.error)
          }
          action={{ label: t('actions.tryAgain'), onPress: onRetry }}
        />
      );
    case 'ready':
      return getFileKind(file) === 'pdf' ? (
        <PdfViewer uri={content.uri} />
      ) : (
        <ImageViewer uri={content.uri} label={file.name} />
      );
  }
}

export function FilePreviewScreen({
  route,
  navigation,
}: VaultScreenProps<'FilePreview'>) {
  const dispatch = useVaultDispatch();
  const { showError } = useToast();
  const file = useRecord(['file'], route.params.recordId);
  const { itemMenu, openItemMenu } = useItemMenu(() => navigation.goBack());
  const [retryCount, setRetryCount] = useState(0);
  if (!file) {
    return <MissingRecordScreen />;
  }
  const { favourite } = file;

  return (
    <Screen>
      <ScreenHeader title={file.name} onLeave={navigation.goBack}>
        <IconButton
          variant={favourite ? 'highlighted' : 'plain'}
          icon={favourite ? 'star' : 'star-outline'}
          label={t(
            favourite ? 'record.removeFavourite' : 'record.addFavourite',
          )}
          onPress={() =>
            dispatch(updateRecord(file, { favourite: !favourite })).catch(
              showError,
            )
          }
        />
        <IconButton
          icon="dots-horizontal"
          label={t('actions.more')}
          onPress={() => openItemMenu(file)}
        />
      </ScreenHeader>
      <FileContent
        key={retryCount}
        file={file}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
      {itemMenu}
    </Screen>
  );
}
