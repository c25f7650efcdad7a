import type { BiometricKind } from '../device/keyStore';
import { t } from '../i18n';
import type { IconName } from './Icon';

const ICONS = {
  faceId: 'face-recognition',
  touchId: 'fingerprint',
  face: 'face-recognition',
  fingerprint: 'fingerprint',
  iris: 'eye-outline',
  none: 'fingerprint',
} satisfies Record<string, IconName>;

/** Names and draws a biometric as the phone does. */
export function getBiometricPresentation(kind?: BiometricKind | null) {
  const key = kind ?? 'none';
  return { name: t(`biometrics.names.${key}`), icon: ICONS[key] };
}
