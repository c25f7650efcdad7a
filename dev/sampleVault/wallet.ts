import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from '../../src/core/dates/calendarDate';
import { getPaletteIndex, type Palette } from '../../src/styles/palettes';
import { createSampleRecordBase } from './createSampleRecordBase';
import type { SampleRecordFactory } from './types';

function createCardBase(
  id: string,
  paletteName: Palette['name'],
  ageDays: number,
) {
  const palette = getPaletteIndex(paletteName);
  return { ...createSampleRecordBase(id, palette, ageDays), artFileId: null };
}

const getDateInDays = (dayCount: number) =>
  toCalendarDate(addDays(Date.now(), dayCount));

export const createSampleWalletRecords: SampleRecordFactory = async () => [
  {
    ...createCardBase('sample-everyday', 'amber', 90),
    type: 'paymentCard',
    pinned: true,
    name: 'Everyday',
    holder: 'Alex Sample',
    number: '4242424242424242',
    network: 'visa',
    expiryMonth: 8,
    expiryYear: new Date().getFullYear() + 2,
    cvv: '737',
    reminder: true,
  },
  {
    ...createCardBase('sample-travel', 'graphite', 75),
    type: 'paymentCard',
    pinned: true,
    name: 'Travel',
    holder: 'Alex Sample',
    number: '5555555555554444',
    network: 'mastercard',
    expiryMonth: 11,
    expiryYear: new Date().getFullYear() + 3,
    cvv: '042',
    reminder: false,
    customFields: [{ label: 'PIN', value: '2580', hidden: true }],
  },
  {
    ...createCardBase('sample-harbour-account', 'cobalt', 60),
    type: 'bankAccount',
    bankName: 'Harbour Bank',
    holder: 'Alex Sample',
    iban: 'DE89370400440532013000',
    bic: 'DEUTDEFF',
    routing: '',
    accountNumber: '',
  },
  {
    ...createCardBase('sample-city-transit', 'coral', 45),
    type: 'loyaltyCard',
    kind: 'transit',
    name: 'City Transit',
    format: 'aztec',
    code: 'CT-MONTHLY-0042-7781-ZONES-1-3',
    expiry: getDateInDays(12),
    reminder: true,
  },
  {
    ...createCardBase('sample-photo-studio', 'violet', 30),
    type: 'licence',
    product: 'Photo Studio Pro',
    key: 'PSP7-4KQ2-M9XD-41PA',
    vendor: 'Example Software',
    seats: 3,
    purchaseDate: getDateInDays(-30),
    expiry: getDateInDays(335),
    reminder: false,
  },
  {
    ...createCardBase('sample-green-grocer', 'emerald', 6),
    type: 'loyaltyCard',
    favourite: true,
    kind: 'loyalty',
    name: 'Green Grocer',
    format: 'ean13',
    code: '4006381333931',
    expiry: null,
    reminder: false,
  },
];
