import { toTelephoneUrl } from './medicalText';

test.each([
  ['+1 (202) 555-0142', 'tel:+12025550142'],
  ['\u202d+1 202\u2011555\u20110142\u202c', 'tel:+12025550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['(+44) (0)20 7946 0123', 'tel:+442079460123'],
  ['0044 (0)20 7946 0123', 'tel:00442079460123'],
  ['+33.(0)1.23.45.67.89', 'tel:+33123456789'],
  ['(0)20 7946 0123', 'tel:02079460123'],
  ['030/123.456', 'tel:030123456'],
  ['٠٥٠ ١٢٣ ٤٥٦٧', 'tel:0501234567'],
  ['＋８１ ３ １２３４', 'tel:+8131234'],
  ['555-0142 ext. 12', 'tel:5550142,12'],
  ['112', 'tel:112'],
])('dials %s', (phone, expectedUrl) => {
  expect(toTelephoneUrl(phone)).toBe(expectedUrl);
});

test.each(['', 'ask at reception', '202 555 0142 / 202 555 0143', '*21*123#'])(
  'does not dial "%s"',
  phone => {
    expect(toTelephoneUrl(phone)).toBeNull();
  },
);
