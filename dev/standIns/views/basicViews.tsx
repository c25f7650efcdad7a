import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { createPortal } from 'react-dom';

import { toCalendarDate } from '../../../src/core/dates/calendarDate';
import type {
  DatePickerProps,
  GradientProps,
  PrivacyCoverProps,
} from '../../../src/device/views';
import { THEME_COLORS } from '../../../src/styles/colors';

export function Gradient({ colors }: GradientProps) {
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        pointerEvents: 'none',
        background: `linear-gradient(135deg, ${colors.join()})`,
      }}
    />
  );
}

export function PrivacyCover({ colorScheme }: PrivacyCoverProps) {
  return createPortal(
    <div
      style={{
        position: 'fixed',
        inset: 0,
        zIndex: 9999,
        backdropFilter: 'blur(28px)',
        background: colorScheme === 'dark' ? '#0d0d0d99' : '#f5f6f799',
      }}
    />,
    document.body,
  );
}

const WHEELS = [
  { label: 'Day', unit: 'date', pattern: 'd', first: 1, count: 31 },
  { label: 'Month', unit: 'month', pattern: 'MMMM', first: 0, count: 12 },
  { label: 'Year', unit: 'year', pattern: 'yyyy', first: 1900, count: 201 },
] as const;

/** Inline, like the iOS wheel, so it never calls `onDismiss`. */
export function DatePicker({ value, colorScheme, onChange }: DatePickerProps) {
  const date = parseISO(value);
  const selected = {
    date: date.getDate(),
    month: date.getMonth(),
    year: date.getFullYear(),
  };
  return (
    <div style={{ display: 'flex', gap: 8, marginTop: 12, colorScheme }}>
      {WHEELS.map(({ label, unit, pattern, first, count }) => (
        <select
          key={unit}
          aria-label={`${label} wheel`}
          value={selected[unit]}
          onChange={({ target }) =>
            onChange(
              toCalendarDate(set(date, { [unit]: Number(target.value) })),
            )
          }
          style={{
            flexGrow: 1,
            padding: '12px 6px',
            border: 0,
            borderRadius: 12,
            font: '16px Manrope-SemiBold',
            background: THEME_COLORS[colorScheme].fill,
            color: THEME_COLORS[colorScheme].text,
          }}
        >
          {Array.from({ length: count }, (_, index) => (
            <option key={index} value={first + index}>
              {format(
                set(new Date(2000, 0), { [unit]: first + index }),
                pattern,
              )}
            </option>
          ))}
        </select>
      ))}
    </div>
  );
}
