import { useNavigation, useRoute } from '@react-navigation/native';

import {
  useRecordEditor,
  type RecordForm,
} from '../../../hooks/useRecordEditor';
import { WALLET_TYPES, type WalletType } from '../../../models/wallet';
import type { VaultScreenProps } from '../../../routes/vaultStack';

type EditorProps = VaultScreenProps<'CardEditor'>;

/** Edits the route's card, and opens its detail screen after a save. */
export function useCardEditor<T extends WalletType, Values extends object>(
  form: RecordForm<T, Values>,
) {
  const navigation = useNavigation<EditorProps['navigation']>();
  const { params } = useRoute<EditorProps['route']>();
  return useRecordEditor(
    { ...form, paletteTypes: WALLET_TYPES },
    {
      recordId: params.recordId,
      onSaved: recordId => navigation.popTo('CardDetail', { recordId }),
    },
  );
}
