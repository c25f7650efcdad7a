import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Row';
import { t } from '../../i18n';

export function WipeRow() {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon="trash-can-outline"
        title={t('settings.wipe.title')}
        color="danger"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.wipe.confirmTitle')}
          body={t('settings.wipe.confirmBody')}
          confirmLabel={t('settings.continue')}
          onConfirm={() => navigation.navigate('Wipe')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
