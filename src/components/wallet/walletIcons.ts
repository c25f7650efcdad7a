import type { WalletType } from '../../models/wallet';
import type { IconName } from '../Icon';

export const WALLET_ICONS: Record<WalletType, IconName> = {
  paymentCard: 'credit-card-outline',
  bankAccount: 'bank-outline',
  loyaltyCard: 'barcode',
  licence: 'license',
};
