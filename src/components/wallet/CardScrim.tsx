import clsx from 'clsx';
import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

export const HasCardArtContext = createContext(false);

/**
 * Darkens a card's photo behind its children only. At 55%, white text has a
 * contrast of 4.5 on any photo. The margins keep the children in position.
 */
export function CardScrim({ className, ...props }: ViewProps) {
  const hasArt = useContext(HasCardArtContext);
  return (
    <View
      {...props}
      className={clsx(
        '-mx-2 -my-1 rounded-tile px-2 py-1',
        hasArt ? 'bg-black/55' : 'bg-transparent',
        className,
      )}
    />
  );
}
