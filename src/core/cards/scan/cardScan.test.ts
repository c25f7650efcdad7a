import vectors from '../../../../test/vectors/card-scan.json';
import { addCardReading, INITIAL_SCAN_STATE } from './cardScanState';
import { parseCardLines } from './parseCardLines';

const FRONT = ['4242 4242 4242 4242', 'VALID THRU 08/29'];
const BACK = ['AUTHORIZED SIGNATURE', '4242 318'];
const OTHER_NUMBER = ['5555 5555 5555 4444'];
const VISA = '4242 4242 4242 4242';
const AMEX = '3782 822463 10005';
const EXPIRY = { month: 8, year: 2029 };

const parseLines = lines => parseCardLines(lines, '2027-03-15');

function scanFrames(...frames) {
  return frames.map(parseLines).reduce(addCardReading, INITIAL_SCAN_STATE)
    .confirmed;
}

test.each(vectors)('$id: $description', ({ input, expected }) => {
  expect(parseCardLines(input.lines, input.currentDate)).toEqual(expected);
});

test.each([
  [
    'groups of fives read as letters',
    ['SSSS', '5555', 'SSSS', '4444'],
    { number: '5555555555554444' },
  ],
  [
    'a group of mixed letters',
    ['5105 IOSI 0510 5100'],
    { number: '5105105105105100' },
  ],
  [
    'no code from small print beside the number',
    ['5555 5555 5555 4444 5555'],
    { number: '5555555555554444', securityCode: null },
  ],
  [
    'a number with dashes',
    ['5555-5555-5555-4444'],
    { number: '5555555555554444' },
  ],
  [
    'a group read wholly as letters',
    ['62OO OOOO OOOO OOO5'],
    { number: '6200000000000005' },
  ],
  [
    'a stacked Amex number',
    ['3782', '822463', '10005'],
    { number: '378282246310005', securityCode: null },
  ],
  [
    'a date on the line of the number',
    ['4242 4242 4242 4242 08/29'],
    { number: '4242424242424242', expiry: EXPIRY },
  ],
  [
    'a code on the line of the number',
    ['5555 5555 5555 4444 318'],
    { number: '5555555555554444', securityCode: '318' },
  ],
  [
    'labels above their values',
    ['EXP CVV', '08/29 042'],
    { expiry: EXPIRY, securityCode: '042' },
  ],
  ['a range of dates', ['09/25-08/29'], { expiry: EXPIRY }],
  ['a date with a dash', ['EXP 08-29'], { expiry: EXPIRY }],
  ['a date whose slash is lost', ['VALID THRU 08 29'], { expiry: EXPIRY }],
  ['a date whose slash is a letter', ['EXP 08I29'], { expiry: EXPIRY }],
  ['a CVV2 label', ['CVV2: 318'], { securityCode: '318' }],
  ['a code that touches its label', ['CVV218'], { securityCode: '218' }],
  [
    'no expiry from a start date below its label',
    ['MEMBER SINCE', '02/26'],
    { expiry: null },
  ],
  ['no expiry from opening hours', ['Mon-Fri 08-20'], { expiry: null }],
  [
    'no expiry from a misread last group',
    ['3714 496353 08/31'],
    { expiry: null },
  ],
  [
    'no number from an IBAN',
    ['IBAN DE00 4242 4242 4242 4242'],
    { number: null },
  ],
  ['no number from three of four groups', ['4242 4242 4242'], { number: null }],
  [
    'no code from a phone number',
    ['Lost your security code', '0800 555 0142'],
    { securityCode: null },
  ],
  [
    'no code from the suffix of a name',
    [...FRONT, 'JOHN SMITH', 'III'],
    { securityCode: null },
  ],
  [
    'no code from a word beside a Visa number',
    [`${VISA} III`],
    { securityCode: null },
  ],
  [
    'no code from a word beside an Amex number',
    [`${AMEX} BOSS`],
    { number: '378282246310005', securityCode: null },
  ],
  [
    'no four-digit code on a Visa card',
    [`${VISA} 8055`],
    { securityCode: null },
  ],
  ['a bare code with a misread digit', [VISA, '3I8'], { securityCode: '318' }],
  [
    'a labelled code read wholly as letters',
    ['CVV IOI'],
    { securityCode: '101' },
  ],
  [
    'the four-digit code of an Amex card',
    [AMEX, 'CID 123', '7391'],
    { securityCode: '7391' },
  ],
  [
    'a date beside the printed prefix',
    [VISA, 'VALID THRU', '4242 08/29'],
    { expiry: EXPIRY },
  ],
  [
    'a date beside a sort code and account',
    [VISA, '08/29 12-34-56 12345678'],
    { expiry: EXPIRY },
  ],
  [
    'a near expiry beside a member-since year',
    [AMEX, 'VALID THRU MEMBER SINCE', '06/27 2015'],
    { expiry: { month: 6, year: 2027 }, securityCode: null },
  ],
  [
    'a near expiry after a member-since year',
    [VISA, 'MEMBER SINCE 19', '06/27'],
    { expiry: { month: 6, year: 2027 } },
  ],
  [
    'no expiry from a start date beside a sort code',
    [VISA, 'VALID FROM', '02/26 12-34-56'],
    { expiry: null },
  ],
])('reads %s', (_, lines, expected) => {
  expect(parseLines(lines)).toMatchObject(expected);
});

test('accepts nothing from a single frame', () => {
  expect(scanFrames(FRONT)).toEqual(INITIAL_SCAN_STATE.confirmed);
});

test('accepts no number from two frames that disagree', () => {
  expect(scanFrames(FRONT, OTHER_NUMBER).number).toBeNull();
});

test('accepts a number across an unreadable frame', () => {
  expect(scanFrames(FRONT, [], FRONT).number).toBe('4242424242424242');
});

test('combines the front and the back', () => {
  expect(scanFrames(FRONT, FRONT, BACK, BACK)).toEqual({
    number: '4242424242424242',
    expiry: EXPIRY,
    securityCode: '318',
  });
});

test('drops the details of the first card when another is shown', () => {
  expect(scanFrames(FRONT, FRONT, OTHER_NUMBER, OTHER_NUMBER)).toEqual({
    number: '5555555555554444',
    expiry: null,
    securityCode: null,
  });
});

describe.each([
  ['front', (front, back) => scanFrames(front, front, back, back)],
  ['back', (front, back) => scanFrames(back, back, front, front)],
])('with the %s shown first', (_, scanSides) => {
  test('the date of manufacture does not become the expiry', () => {
    expect(scanSides(FRONT, [...BACK, 'IDEMIA 10/24']).expiry).toEqual(EXPIRY);
  });

  test('the back of an Amex card does not give its code', () => {
    expect(scanSides([AMEX, '7391'], ['123']).securityCode).toBe('7391');
  });
});

test('drops a three-digit code once the number turns out to be Amex', () => {
  expect(scanFrames(['123'], ['123'], [AMEX], [AMEX]).securityCode).toBeNull();
});
