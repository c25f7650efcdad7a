import { getDocumentTitle, maskDocumentNumber } from './documentText';

test.each([
  ['driverLicence', 'Visa', 'Driver’s licence'],
  ['custom', 'Visa', 'Visa'],
  ['custom', ' ', 'Document'],
])(
  'titles type %s with customType "%s"',
  (documentType, customType, expected) => {
    expect(getDocumentTitle({ documentType, customType })).toBe(expected);
  },
);

test('masks all but the last four characters', () => {
  expect(maskDocumentNumber('925 074 8-21')).toBe('•••• 4821');
});

test('masks the whole of a short number', () => {
  expect(maskDocumentNumber('4821')).toBe('••••');
});
