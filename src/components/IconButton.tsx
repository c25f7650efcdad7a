import clsx from 'clsx';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { className: 'bg-transparent', color: 'text' },
  subtle: { className: 'bg-transparent', color: 'textSecondary' },
  highlighted: { className: 'bg-transparent', color: 'accentText' },
  filled: { className: 'bg-fill', color: 'text' },
  accent: { className: 'bg-accent', color: 'onAccent' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'size-touch items-center justify-center rounded-full active:opacity-60',
        className,
      )}
    >
      <Icon name={icon} color={color} size={variant === 'subtle' ? 22 : 24} />
    </Pressable>
  );
}
