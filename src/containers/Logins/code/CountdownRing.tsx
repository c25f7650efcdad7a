import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../../components/Text';
import type { Countdown } from '../../../core/totp/totpCode';
import { useTheme } from '../../../hooks/useTheme';
import { t } from '../../../i18n';

const SIZE = 32;
const CENTER = SIZE / 2;
const RADIUS = 14;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: 3,
};

/** The ring has room for two digits and a unit. */
function formatRemainingTime(seconds: number): string {
  if (seconds < 100) {
    return String(seconds);
  }
  return seconds < 3600
    ? t('logins.code.minutes', { count: Math.floor(seconds / 60) })
    : t('logins.code.hours', { count: Math.floor(seconds / 3600) });
}

export function CountdownRing({
  remainingSeconds,
  remainingFraction,
  isExpiring,
}: Countdown) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="timer"
      aria-label={t('logins.code.secondsLeft', { count: remainingSeconds })}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.border} />
        <Circle
          {...CIRCLE}
          stroke={isExpiring ? colors.danger : colors.accentText}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * remainingFraction, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text
        variant="tab"
        color={isExpiring ? 'danger' : 'textSecondary'}
        allowFontScaling={false}
      >
        {formatRemainingTime(remainingSeconds)}
      </Text>
    </View>
  );
}
