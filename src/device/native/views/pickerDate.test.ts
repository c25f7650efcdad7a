import { toCalendarDate, toPickerDate } from './pickerDate';

test.each(['1931-01-01', '2028-02-29', '2030-12-31'])(
  'the calendar date %s survives a round trip',
  calendarDate => {
    expect(toCalendarDate(toPickerDate(calendarDate))).toBe(calendarDate);
  },
);

test.each(['2030-03-10T00:00:00Z', '2030-03-10T23:59:59Z'])(
  'the instant %s belongs to its UTC day',
  instant => {
    expect(toCalendarDate(new Date(instant))).toBe('2030-03-10');
  },
);
