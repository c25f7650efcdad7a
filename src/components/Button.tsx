import clsx from 'clsx';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'bg-fill', color: 'text' },
  danger: { className: 'bg-dangerBackground', color: 'danger' },
  plain: { className: 'bg-transparent', color: 'textSecondary' },
  disabled: { className: 'bg-fill', color: 'textSecondary' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const { className, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'min-h-control flex-row items-center justify-center gap-2 rounded-full px-8 py-2 active:opacity-80',
        className,
      )}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </SpringPressable>
  );
}
