import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { VaultRecord } from '../models/vaultRecord';

/** Returns the function that shows any record on its own screen. */
export function useOpenRecord(): (record: VaultRecord) => void {
  const navigation = useNavigation();

  return useCallback(
    ({ type, id: recordId }) => {
      switch (type) {
        case 'paymentCard':
        case 'bankAccount':
        case 'loyaltyCard':
        case 'licence':
          return navigation.navigate('CardDetail', { recordId });
        case 'login':
        case 'apiCredential':
          return navigation.navigate('LoginDetail', { recordId });
        case 'identityDocument':
          return navigation.navigate('DocumentDetail', { recordId });
        case 'medicalCard':
          return navigation.navigate('MedicalCard');
        case 'directory':
          return navigation.navigate('Directory', { directoryId: recordId });
        case 'file':
          return navigation.navigate('FilePreview', { recordId });
        case 'note':
          return navigation.navigate('Note', { recordId });
      }
    },
    [navigation],
  );
}
