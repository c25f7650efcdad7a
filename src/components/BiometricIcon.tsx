import Svg, { Path } from 'react-native-svg';

import type { BiometricKind } from '../device/keyStore';
import { useTheme } from '../hooks/useTheme';
import { t } from '../i18n';
import { Icon, type IconName } from './Icon';

const ICON_NAMES = {
  faceId: 'line-scan',
  touchId: 'fingerprint',
  face: 'line-scan',
  fingerprint: 'fingerprint',
  iris: 'eye-outline',
  none: 'fingerprint',
} satisfies Record<string, IconName>;

const FACE_SCAN_PATH = [
  'M3 8V6a3 3 0 0 1 3-3h2M16 3h2a3 3 0 0 1 3 3v2',
  'M21 16v2a3 3 0 0 1-3 3h-2M8 21H6a3 3 0 0 1-3-3v-2',
  'M9 9.25v1.5M15 9.25v1.5M8.75 14.75a4.25 4.25 0 0 0 6.5 0',
].join('');

/** Names a biometric as the phone does, and gives its icon for a row. */
export function describeBiometric(kind?: BiometricKind | null) {
  const key = kind ?? 'none';
  return { name: t(`biometrics.names.${key}`), icon: ICON_NAMES[key] };
}

interface BiometricIconProps {
  kind: BiometricKind;
  size: number;
}

/** The large icon. The icon font has no plain face, so that one is drawn. */
export function BiometricIcon({ kind, size }: BiometricIconProps) {
  const { colors } = useTheme();
  if (kind !== 'faceId' && kind !== 'face') {
    return <Icon name={ICON_NAMES[kind]} size={size} color="accentText" />;
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={FACE_SCAN_PATH}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={1.7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
