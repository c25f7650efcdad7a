import clsx from 'clsx';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { PasswordStrength } from '../../../core/passwords/generatePassword';
import { t } from '../../../i18n';

const SEGMENT_LEVELS = [1, 2, 3];
const STYLES = {
  weak: { level: 1, color: 'danger', className: 'bg-danger' },
  fair: { level: 2, color: 'warning', className: 'bg-warning' },
  strong: { level: 3, color: 'success', className: 'bg-success' },
} as const;

export function StrengthMeter({ strength }: { strength: PasswordStrength }) {
  const { level, color, className } = STYLES[strength];
  const name = t(`logins.generator.strengths.${strength}`);
  return (
    <View
      accessible
      aria-label={`${t('logins.generator.strength')}, ${name}`}
      aria-live="polite"
      className="flex-row items-center gap-1"
    >
      {SEGMENT_LEVELS.map(segmentLevel => (
        <View
          key={segmentLevel}
          className={clsx(
            'h-1.5 flex-1 rounded-full',
            segmentLevel <= level ? className : 'bg-border',
          )}
        />
      ))}
      <Text
        variant="secondaryStrong"
        color={color}
        className="min-w-14 text-right"
      >
        {name}
      </Text>
    </View>
  );
}
