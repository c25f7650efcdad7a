import { editDateParts, formatDate, parseDateParts } from './calendarDate';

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
