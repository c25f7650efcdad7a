import type { IconName } from '../../components/Icon';

/** A directory stores one of these keys, so they are part of the format. */
export const DIRECTORY_ICONS = {
  folder: 'folder-outline',
  home: 'home-outline',
  finance: 'finance',
  airplane: 'airplane',
  shield: 'shield-outline',
  receipt: 'receipt-text-outline',
  briefcase: 'briefcase-outline',
  car: 'car-outline',
  health: 'heart-pulse',
  school: 'school-outline',
  family: 'account-group-outline',
  paw: 'paw-outline',
  bank: 'bank-outline',
  legal: 'scale-balance',
  tools: 'tools',
  image: 'image-outline',
  certificate: 'certificate-outline',
  archive: 'archive-outline',
} satisfies Record<string, IconName>;

export const DIRECTORY_ICON_KEYS = Object.keys(
  DIRECTORY_ICONS,
) as (keyof typeof DIRECTORY_ICONS)[];

/** A restored directory may have a key that this version does not know. */
export function getDirectoryIcon(storedKey: string): IconName {
  const key = DIRECTORY_ICON_KEYS.find(key => key === storedKey);
  return DIRECTORY_ICONS[key ?? 'folder'];
}
