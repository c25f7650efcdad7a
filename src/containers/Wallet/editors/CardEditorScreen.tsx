import type { VaultScreenProps } from '../../../routes/vaultStack';
import { BankAccountEditor } from './BankAccountEditor';
import { LicenceEditor } from './LicenceEditor';
import { LoyaltyCardEditor } from './LoyaltyCardEditor';
import { PaymentCardEditor } from './PaymentCardEditor';

const EDITORS = {
  paymentCard: PaymentCardEditor,
  bankAccount: BankAccountEditor,
  loyaltyCard: LoyaltyCardEditor,
  licence: LicenceEditor,
};

export function CardEditorScreen({ route }: VaultScreenProps<'CardEditor'>) {
  const Editor = EDITORS[route.params.type];
  return <Editor />;
}
