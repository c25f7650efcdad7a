import {
  editDateParts,
  formatDate,
  fromDateParts,
  parseDateParts,
} from './calendarDate';

const EMPTY = { day: '', month: '', year: '' };

describe('parseDateParts', () => {
  test('pads a one-digit day and month', () => {
    expect(parseDateParts({ day: '4', month: '1', year: '1962' })).toEqual({
      status: 'valid',
      date: '1962-01-04',
    });
  });

  test.each([
    ['empty', EMPTY],
    ['incomplete', { day: '4', month: '1', year: '62' }],
    ['incomplete', { day: '', month: '1', year: '1962' }],
    ['invalid', { day: '015', month: '1', year: '2030' }],
    ['invalid', { day: '15', month: '012', year: '2030' }],
    ['invalid', { day: '29', month: '2', year: '2027' }],
    ['invalid', { day: '5', month: '17', year: '2031' }],
  ])('reports %s for %j', (status, parts) => {
    expect(parseDateParts(parts)).toEqual({ status });
  });
});

describe('editDateParts', () => {
  test.each(['2031-05-17', '17/05/2031', ' 17.05.2031\n', '١٧/٠٥/٢٠٣١'])(
    'spreads the pasted date %j over all three parts',
    text => {
      expect(editDateParts(EMPTY, 'day', text)).toEqual({
        day: '17',
        month: '05',
        year: '2031',
      });
    },
  );

  test.each([
    '4 January 2027',
    '04 JAN 2027',
    '04JAN2027',
    'January 4th, 2027',
    '20270104',
    '04012027',
    '2027-01-04T10:00:00Z',
  ])('reads the pasted date %j', text => {
    expect(fromDateParts(editDateParts(EMPTY, 'year', text))).toBe(
      '2027-01-04',
    );
  });

  test('keeps only the digits of one part', () => {
    expect(editDateParts(EMPTY, 'month', '5/')).toEqual({
      ...EMPTY,
      month: '5',
    });
  });
});

test('formatDate names the month', () => {
  expect(formatDate('2027-01-04')).toBe('4 January 2027');
});
