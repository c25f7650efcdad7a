import { getExpiryStatus, getMonthEndDate } from './expiry';

const NOW_MS = new Date(2027, 0, 10, 23, 30).getTime();

test.each([
  ['2027-01-09', 'expired', 'Expired'],
  ['2027-01-10', 'expiring', 'Expires today'],
  ['2027-01-11', 'expiring', 'Expires tomorrow'],
  ['2027-02-09', 'expiring', 'Expires in 30 days'],
  ['2027-02-10', 'valid', 'Expires Feb 2027'],
])('an expiry of %s is %s', (expiryDate, state, text) => {
  expect(getExpiryStatus(expiryDate, NOW_MS)).toEqual({ state, text });
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEndDate(2028, 2)).toBe('2028-02-29');
});
