/** The pickers run in UTC, so the device's time zone never shifts a date. */
export const PICKER_TIME_ZONE = 'UTC';

export function toPickerDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00Z`);
}

export function toCalendarDate(pickerDate: Date): string {
  return pickerDate.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
