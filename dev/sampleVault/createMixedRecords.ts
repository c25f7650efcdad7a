import { DEFAULT_TOTP_OPTIONS } from '../../src/core/totp/parseTotpText';
import type { VaultRecord } from '../../src/models/vaultRecord';
import { createSampleRecordBase } from './createSampleRecordBase';

const LOCATIONS =
  'Harbour Zürich Riverside Northgate Kraków Summit Oakwood Málaga Lakeview Central Westfield Union Meadow Москва 東京 Αθήνα Elm'.split(
    ' ',
  );
const BUSINESSES =
  'Bank Pharmacy Mail Airline Café Library Insurance Energy Cinema Market Studio'.split(
    ' ',
  );
const SENTENCES = [
  'Check in after three.',
  'Ask at the front desk for the key to the bicycle shed.',
  'Renewal is due in spring, by bank transfer.',
  'Ключи лежат в верхнем ящике.',
  'The second parcel went to number 14.',
  '営業時間は九時から五時まで。',
  'Quote the reference when you phone.',
];

/** Each group of this many records holds the same mix of types. */
const GROUP_SIZE = 20;

const getItem = (items: string[], index: number) =>
  items[index % items.length] ?? '';

const createSentences = (index: number) =>
  Array.from({ length: 1 + (index % 9) }, (_, offset) =>
    getItem(SENTENCES, index + offset),
  );

function createRecord(index: number): VaultRecord {
  const location = getItem(LOCATIONS, index);
  const name = `${location} ${getItem(BUSINESSES, index)} ${index}`;
  const base = {
    ...createSampleRecordBase(crypto.randomUUID(), index % 9, index % 997),
    favourite: index % 13 === 0,
    customFields:
      index % 7 === 0
        ? [{ label: 'Recovery code', value: crypto.randomUUID(), hidden: true }]
        : [],
  };
  const expiring = { expiry: `${2040 + (index % 9)}-05-17`, reminder: true };

  switch (index % GROUP_SIZE) {
    case 0:
      return {
        ...base,
        ...expiring,
        type: 'identityDocument',
        documentType: 'nationalId',
        customType: '',
        holderName: `Alex ${location}`,
        nationality: 'British',
        number: `XDA ${100_000 + index}`,
        gender: '',
        birthDate: '1988-06-14',
        issueDate: null,
        imageFileIds: [],
      };
    case 1:
      return { ...base, type: 'directory', name, icon: 'home', parentId: null };
    case 2:
    case 3:
      return {
        ...base,
        ...expiring,
        type: 'loyaltyCard',
        kind: 'loyalty',
        name,
        format: 'code128',
        code: `M${index}`,
        artFileId: null,
      };
    case 4:
      return {
        ...base,
        type: 'paymentCard',
        name,
        holder: 'Alex Sample',
        number: '4242424242424242',
        network: 'visa',
        expiryMonth: 1 + (index % 11),
        expiryYear: 2040,
        cvv: '737',
        reminder: true,
        artFileId: null,
      };
    case 5:
    case 6:
    case 7:
    case 8:
    case 9: {
      const lines = createSentences(index);
      const isChecklist = index % 3 === 0;
      return {
        ...base,
        type: 'note',
        title: name,
        mode: isChecklist ? 'checklist' : 'plain',
        body: lines.join('\n'),
        items: (isChecklist ? lines : []).map((text, order) => ({
          id: `item-${order}`,
          text,
          checked: order % 2 === 0,
          order,
        })),
      };
    }
    default: {
      const totp = {
        ...DEFAULT_TOTP_OPTIONS,
        secret: 'TKVMPYUHLJ5LLEAS5Y7AXNJNF2PXB6HD',
        issuer: name,
        account: 'alex',
      };
      return {
        ...base,
        type: 'login',
        title: name,
        website: `https://www.site${index}.example/login`,
        username: `alex.${index}@example.org`,
        password: crypto.randomUUID(),
        notes: index % 4 === 0 ? getItem(SENTENCES, index) : '',
        totp: index % 5 === 0 ? totp : null,
      };
    }
  }
}

/** Half logins and a quarter notes; the rest are cards, documents and folders. */
export function createMixedRecords(count: number): VaultRecord[] {
  return Array.from({ length: count }, (_, index) => createRecord(index));
}
