import { MAX_FILE_SIZE, removeSource } from '../../../core/import/importSource';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useIsMountedRef } from '../../../hooks/useIsMountedRef';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useVaultSession } from '../../../hooks/useVaultSession';
import { useVaultDispatch } from '../../../hooks/useVaultStore';
import { t } from '../../../i18n';
import { deleteUnreferencedFiles } from '../../../reducers/recordThunks';

/** The width of a card on a 3x screen. */
const ART_PIXEL_SIZE = 1200;

/** Encrypts a picked photo as card art. The editor's draft then owns the file. */
export function useCardArt(onAdded: (fileId: string) => void) {
  const { pickers, thumbnailer, fileSystem } = useServices();
  const { files } = useVaultSession();
  const dispatch = useVaultDispatch();
  const { showToast, showError } = useToast();
  const { isBusy, runExclusively } = useExclusiveAction();
  const isMountedRef = useIsMountedRef();

  async function importPhoto() {
    const [photo] = await pickers.pickPhotos({
      allowsMultiple: false,
      maxByteCount: MAX_FILE_SIZE,
    });
    if (!photo) {
      return;
    }
    const jpeg = await thumbnailer
      .renderImage(photo.path, ART_PIXEL_SIZE)
      .catch(() => null);
    await removeSource(fileSystem, photo);
    if (!jpeg) {
      showToast(t('wallet.art.unreadable'), 'error');
      return;
    }
    const fileId = await files.writeBytes(jpeg);
    if (isMountedRef.current) {
      onAdded(fileId);
    } else {
      await dispatch(deleteUnreferencedFiles([fileId]));
    }
  }

  return {
    isAdding: isBusy,
    choosePhoto: () => void runExclusively(importPhoto).catch(showError),
  };
}
