import { useWindowDimensions, View } from 'react-native';

import { t } from '../i18n';
import { getPaletteIndex, type Palette } from '../styles/palettes';
import { CardLineArt } from './CardLineArt';
import { Icon, type IconName } from './Icon';
import { MessageView } from './MessageView';
import { PaletteSurface } from './PaletteSurface';

/** Width divided by height. */
const ASPECT_RATIOS = { card: 1.586, square: 1, page: 0.8 };
const SHORT_WINDOW_HEIGHT = 700;

interface IllustrationProps {
  icon: IconName;
  shape?: keyof typeof ASPECT_RATIOS;
  paletteName?: Palette['name'];
}

/** A dashed outline of the missing item, over a tilted, coloured one. */
function Illustration({
  icon,
  shape = 'card',
  paletteName = 'graphite',
}: IllustrationProps) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const height = isShortWindow ? 88 : 140;
  const size = { height, width: height * ASPECT_RATIOS[shape] };
  return (
    <View aria-hidden className={isShortWindow ? 'mt-5' : 'mb-2 mt-8'}>
      <PaletteSurface
        palette={getPaletteIndex(paletteName)}
        className="absolute rounded-group"
        style={[
          size,
          {
            transform: [
              { translateY: -height / 6 },
              { rotate: '-9deg' },
              { scale: 0.88 },
            ],
          },
        ]}
      >
        <CardLineArt />
      </PaletteSurface>
      <View
        className="items-center justify-center rounded-group border-2 border-dashed border-textSecondary bg-background"
        style={size}
      >
        <Icon name={icon} size={isShortWindow ? 36 : 48} color="accentText" />
      </View>
    </View>
  );
}

interface EmptyStateProps extends IllustrationProps {
  title: string;
  body: string;
  addLabel: string;
  onAdd(): void;
}

export function EmptyState({
  title,
  body,
  addLabel,
  onAdd,
  ...illustration
}: EmptyStateProps) {
  return (
    <MessageView
      icon={illustration.icon}
      illustration={<Illustration {...illustration} />}
      title={title}
      body={body}
      action={{ label: addLabel, icon: 'plus', onPress: onAdd }}
    />
  );
}

export function NoFavourites({ onShowAll }: { onShowAll(): void }) {
  return (
    <MessageView
      icon="star-outline"
      title={t('home.noFavouritesTitle')}
      body={t('home.noFavouritesBody')}
      action={{
        label: t('home.showAll'),
        variant: 'secondary',
        onPress: onShowAll,
      }}
    />
  );
}
