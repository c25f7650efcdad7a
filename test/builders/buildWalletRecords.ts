import type {
  BankAccount,
  Licence,
  LoyaltyCard,
  PaymentCard,
} from '../../src/models/wallet';
import { buildRecordBase } from './buildRecordBase';

export function buildPaymentCard(
  fields: Partial<PaymentCard> = {},
): PaymentCard {
  return {
    ...buildRecordBase(),
    type: 'paymentCard',
    name: 'Everyday',
    holder: 'Alex Sample',
    number: '4242424242424242',
    expiryMonth: 8,
    expiryYear: 2039,
    cvv: '737',
    network: 'visa',
    artFileId: null,
    reminder: false,
    ...fields,
  };
}

export function buildBankAccount(
  fields: Partial<BankAccount> = {},
): BankAccount {
  return {
    ...buildRecordBase(),
    type: 'bankAccount',
    bankName: 'Harbour Bank',
    holder: 'Alex Sample',
    iban: 'DE89370400440532013000',
    bic: 'DEUTDEFF',
    routing: '',
    accountNumber: '',
    artFileId: null,
    ...fields,
  };
}

export function buildLoyaltyCard(
  fields: Partial<LoyaltyCard> = {},
): LoyaltyCard {
  return {
    ...buildRecordBase(),
    type: 'loyaltyCard',
    kind: 'loyalty',
    name: 'Green Grocer',
    code: '4006381333931',
    format: 'ean13',
    expiry: null,
    reminder: false,
    artFileId: null,
    ...fields,
  };
}

export function buildLicence(fields: Partial<Licence> = {}): Licence {
  return {
    ...buildRecordBase(),
    type: 'licence',
    product: 'Photo Studio Pro',
    key: 'PSP7-4KQ2-M9XD-41PA',
    vendor: 'Example Software',
    seats: 3,
    purchaseDate: null,
    expiry: null,
    reminder: false,
    artFileId: null,
    ...fields,
  };
}
