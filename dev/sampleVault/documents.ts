import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from '../../src/core/dates/calendarDate';
import { MEDICAL_CARD_ID } from '../../src/models/documents';
import { getPaletteIndex } from '../../src/styles/palettes';
import { createSampleRecordBase } from './createSampleRecordBase';
import { drawIdentityPage } from './drawImages';
import { createSampleFileRecords } from './files';
import type { SampleRecordFactory } from './types';

const HOLDER = {
  type: 'identityDocument',
  customType: '',
  holderName: 'Alex Sample',
  nationality: 'British',
  gender: 'F',
  birthDate: '1988-06-14',
  reminder: true,
} as const;

export const createSampleDocumentRecords: SampleRecordFactory =
  async session => [
    {
      ...createSampleRecordBase(
        'sample-passport',
        getPaletteIndex('crimson'),
        90,
      ),
      ...HOLDER,
      documentType: 'passport',
      number: '925074821',
      issueDate: '2021-03-18',
      expiry: '2031-03-18',
      imageFileIds: [
        await session.files.writeBytes(
          drawIdentityPage('PASSPORT', [
            'SAMPLE',
            'ALEX',
            '14 JUN 1988',
            '925074821',
          ]),
        ),
        await session.files.writeBytes(
          drawIdentityPage('VISA', ['SAMPLE', 'ALEX', 'MULTIPLE ENTRY']),
        ),
      ],
    },
    {
      ...createSampleRecordBase(
        'sample-driver-licence',
        getPaletteIndex('teal'),
        60,
      ),
      ...HOLDER,
      documentType: 'driverLicence',
      number: 'SAMPL8061480937',
      issueDate: '2017-02-06',
      expiry: toCalendarDate(addDays(Date.now(), 27)),
      imageFileIds: [],
    },
    {
      ...createSampleRecordBase(
        MEDICAL_CARD_ID,
        getPaletteIndex('crimson'),
        30,
      ),
      type: 'medicalCard',
      bloodType: 'O-',
      allergies: ['Penicillin', 'Peanuts'],
      conditions: ['Type 1 diabetes'],
      medications: ['Insulin glargine'],
      organDonor: 'yes',
      contacts: [
        { name: 'Sam Sample', relation: 'Partner', phone: '+1 202 555 0142' },
      ],
      insurance: { provider: 'Example Health', policyNumber: '55-0192' },
    },
    ...(await createSampleFileRecords(session)),
  ];
