import { useField } from 'formik';
import { useState } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { Row } from '../../../components/Row';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useVaultSession } from '../../../hooks/useVaultSession';
import { t } from '../../../i18n';

/** The width of a card on a 3x screen. */
const ART_PIXEL_SIZE = 1200;

export function CardArtRow() {
  const { pickers, thumbnailer, fileSystem } = useServices();
  const { files } = useVaultSession();
  const { showToast, showError } = useToast();
  const { isBusy, runExclusively } = useExclusiveAction();
  const [{ value: artFileId }, , helpers] = useField<string | null>(
    'artFileId',
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function importPhoto() {
    const [photo] = await pickers.pickPhotos({ allowsMultiple: false });
    if (!photo) {
      return;
    }
    const jpeg = await thumbnailer
      .renderImage(photo.path, ART_PIXEL_SIZE)
      .catch(() => null);
    // Removes the picked copy, and the second one that Android never reports.
    await fileSystem.clearTemporaryFiles();
    if (jpeg) {
      await helpers.setValue(await files.writeBytes(jpeg));
    } else {
      showToast(t('wallet.art.unreadable'), 'error');
    }
  }

  const choosePhoto = () => void runExclusively(importPhoto).catch(showError);
  const choice = artFileId ? t('wallet.art.photo') : t('wallet.art.none');

  return (
    <>
      <Row
        icon="image-outline"
        title={t('wallet.art.title')}
        value={isBusy ? t('wallet.art.loading') : choice}
        onPress={artFileId ? () => setIsMenuOpen(true) : choosePhoto}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('wallet.art.title')}
          actions={[
            {
              icon: 'image-outline',
              title: t('wallet.art.replace'),
              onPress: choosePhoto,
            },
            {
              icon: 'trash-can-outline',
              title: t('wallet.art.remove'),
              isDestructive: true,
              onPress: () => void helpers.setValue(null),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
