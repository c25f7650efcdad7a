import { useField } from 'formik';
import { useState } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { Row } from '../../../components/Row';
import { t } from '../../../i18n';
import type { useCardArt } from './useCardArt';

export function CardArtRow({
  isAdding,
  choosePhoto,
}: ReturnType<typeof useCardArt>) {
  const [{ value: artFileId }, , helpers] = useField<string | null>(
    'artFileId',
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const choice = artFileId ? t('wallet.art.photo') : t('wallet.art.none');

  return (
    <>
      <Row
        icon="image-outline"
        title={t('wallet.art.title')}
        value={isAdding ? t('wallet.art.loading') : choice}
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
