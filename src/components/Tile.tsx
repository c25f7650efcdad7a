import clsx from 'clsx';

import { getMonogram } from '../core/text/getMonogram';
import { Icon, type IconName } from './Icon';
import { PaletteSurface } from './PaletteSurface';
import { Text } from './Text';

const SIZES = {
  regular: { className: 'size-10 rounded-tile', icon: 22, text: 'button' },
  large: { className: 'size-[72px] rounded-sheet', icon: 36, text: 'title' },
} as const;

interface TileProps {
  palette: number;
  /** Without an icon, the tile shows the first letter or digit of `name`. */
  icon?: IconName;
  name?: string;
  size?: keyof typeof SIZES;
}

export function Tile({
  palette,
  icon,
  name = '',
  size = 'regular',
}: TileProps) {
  const style = SIZES[size];
  return (
    <PaletteSurface
      aria-hidden
      palette={palette}
      className={clsx('items-center justify-center', style.className)}
    >
      {icon ? (
        <Icon name={icon} size={style.icon} />
      ) : (
        <Text variant={style.text} allowFontScaling={false}>
          {getMonogram(name)}
        </Text>
      )}
    </PaletteSurface>
  );
}
