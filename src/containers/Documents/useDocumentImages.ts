import { useState } from 'react';

import { encryptDocumentImage } from '../../core/import/encryptSource';
import { getImportErrorMessage } from '../../core/import/importErrors';
import { removeSource } from '../../core/import/importSource';
import type { ImportSource } from '../../core/import/types';
import { useIsMountedRef } from '../../hooks/useIsMountedRef';
import type { RecordEditor } from '../../hooks/useRecordEditor';
import { useServices } from '../../hooks/useServices';
import { useVaultSession } from '../../hooks/useVaultSession';
import { useVaultDispatch } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { deleteUnreferencedFiles } from '../../reducers/recordThunks';
import type { DocumentValues } from './documentForm';

const MAX_IMAGE_COUNT = 12;

/** Adds images to a document's form. Its draft then owns their files. */
export function useDocumentImages({ formik }: RecordEditor<DocumentValues>) {
  const services = useServices();
  const { files } = useVaultSession();
  const dispatch = useVaultDispatch();
  const [isAdding, setIsAdding] = useState(false);
  const [error, setError] = useState<string>();
  const isMountedRef = useIsMountedRef();
  const fileIds = formik.values.imageFileIds;

  function updateFileIds(update: (fileIds: string[]) => string[]) {
    void formik.setValues(values => ({
      ...values,
      imageFileIds: update(values.imageFileIds),
    }));
  }

  async function addImages(sources: ImportSource[]) {
    setIsAdding(true);
    setError(undefined);
    const addedIds: string[] = [];
    for (const source of sources) {
      if (fileIds.length + addedIds.length >= MAX_IMAGE_COUNT) {
        setError(t('documents.images.tooMany', { limit: MAX_IMAGE_COUNT }));
      } else {
        await encryptDocumentImage(services, files, source).then(
          fileId => addedIds.push(fileId),
          (error: unknown) => setError(getImportErrorMessage(error)),
        );
      }
      await removeSource(services.fileSystem, source);
    }
    if (isMountedRef.current) {
      updateFileIds(currentIds => [...currentIds, ...addedIds]);
      setIsAdding(false);
    } else {
      await dispatch(deleteUnreferencedFiles(addedIds));
    }
  }

  return {
    fileIds,
    isAdding,
    error,
    addImages,
    removeImage: (fileId: string) =>
      updateFileIds(currentIds => currentIds.filter(id => id !== fileId)),
  };
}
