import type { ComponentProps } from 'react';

import type { FieldRow } from '../../../components/record/FieldRow';
import {
  formatBarcodeText,
  getCardNumber,
} from '../../../core/barcode/barcodeContent';
import { formatCardExpiry } from '../../../core/cards/cardExpiry';
import { groupCardNumber, maskNumber } from '../../../core/cards/cardNumber';
import { formatDate } from '../../../core/dates/calendarDate';
import { groupInFours } from '../../../core/text/normalizeCode';
import { t } from '../../../i18n';
import type {
  BankAccount,
  Licence,
  LoyaltyCard,
  PaymentCard,
  WalletRecord,
} from '../../../models/wallet';

type CardField = ComponentProps<typeof FieldRow>;

/** A third group would wrap beside the buttons on a small phone. */
const DOT_GROUP_COUNT = 2;
const SECURITY_CODE_MASK = '•••';

function createNumberField(label: string, display: string): CardField {
  const value = display.replace(/\s/g, '');
  return {
    label,
    value,
    display,
    isSecret: true,
    mask: maskNumber(value, DOT_GROUP_COUNT),
  };
}

function createDateField(label: string, date: string | null): CardField {
  return { label, value: date ? formatDate(date) : '' };
}

function getPaymentFields(card: PaymentCard): CardField[] {
  const expiry = formatCardExpiry({
    month: card.expiryMonth,
    year: card.expiryYear,
  });
  return [
    createNumberField(t('wallet.fields.number'), groupCardNumber(card.number)),
    { label: t('wallet.fields.expiry'), value: expiry, isMono: true },
    {
      label: t('wallet.fields.cvv'),
      value: card.cvv,
      isSecret: true,
      mask: SECURITY_CODE_MASK,
    },
    { label: t('wallet.fields.cardholder'), value: card.holder },
  ];
}

function getBankFields(account: BankAccount): CardField[] {
  return [
    createNumberField(t('wallet.fields.iban'), groupInFours(account.iban)),
    createNumberField(t('wallet.fields.accountNumber'), account.accountNumber),
    { label: t('wallet.fields.bic'), value: account.bic, isMono: true },
    { label: t('wallet.fields.routing'), value: account.routing, isMono: true },
    { label: t('wallet.fields.accountHolder'), value: account.holder },
  ];
}

function getLoyaltyFields({ format, code, expiry }: LoyaltyCard): CardField[] {
  return [
    {
      label: t('wallet.fields.number'),
      value: getCardNumber(format, code),
      display: formatBarcodeText(format, code),
      isMono: true,
    },
    createDateField(t('wallet.fields.expiry'), expiry),
  ];
}

function getLicenceFields(licence: Licence): CardField[] {
  return [
    { label: t('wallet.fields.key'), value: licence.key, isSecret: true },
    { label: t('wallet.fields.vendor'), value: licence.vendor },
    { label: t('wallet.fields.seats'), value: String(licence.seats ?? '') },
    createDateField(t('wallet.fields.purchaseDate'), licence.purchaseDate),
    createDateField(t('wallet.fields.expiry'), licence.expiry),
  ];
}

function getAllFields(record: WalletRecord): CardField[] {
  switch (record.type) {
    case 'paymentCard':
      return getPaymentFields(record);
    case 'bankAccount':
      return getBankFields(record);
    case 'loyaltyCard':
      return getLoyaltyFields(record);
    case 'licence':
      return getLicenceFields(record);
  }
}

/** Returns the fields that have a value. The card's number or key is first. */
export function getCardFields(record: WalletRecord): CardField[] {
  return getAllFields(record).filter(field => field.value !== '');
}
