import { createPortal } from 'react-dom';

import type {
  DatePickerProps,
  GradientProps,
  PrivacyCoverProps,
} from '../../../src/device/views';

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

/** Inline, like the iOS wheel, so it never calls `onDismiss`. */
export function DatePicker({ value, colorScheme, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        alignSelf: 'center',
        margin: '24px 0',
        padding: 12,
        borderRadius: 12,
        background: '#8882',
        color: 'CanvasText',
        font: '20px Manrope-SemiBold',
        colorScheme,
      }}
    />
  );
}
