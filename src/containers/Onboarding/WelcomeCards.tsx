import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CARD_ASPECT_RATIO, CardLineArt } from '../../components/CardLineArt';
import { PaletteSurface } from '../../components/PaletteSurface';
import { Text, type TextProps } from '../../components/Text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { t } from '../../i18n';
import { getPaletteIndex, type Palette } from '../../styles/palettes';

const WIDTH = 288;
const HEIGHT = 304;
const COMPACT_SCALE = 0.5;
const SHORT_SCALE = 0.36;
const MIN_COMPACT_HEIGHT = 620;

const CARD_POSITIONS = {
  cobalt: { top: 0, scale: 0.86, rotate: '-7deg' },
  graphite: { top: 52, scale: 0.93, rotate: '-2deg' },
  amber: { top: 112, scale: 1, rotate: '4deg' },
} satisfies Partial<Record<Palette['name'], object>>;

/** Part of a drawing, so it ignores the phone's text size. */
function CardText(props: TextProps) {
  return <Text variant="button" allowFontScaling={false} {...props} />;
}

interface TiltedCardProps {
  paletteName: keyof typeof CARD_POSITIONS;
  name: string;
  value?: string;
  children?: ReactNode;
}

function TiltedCard({ paletteName, name, value, children }: TiltedCardProps) {
  const { top, scale, rotate } = CARD_POSITIONS[paletteName];
  return (
    <PaletteSurface
      palette={getPaletteIndex(paletteName)}
      className="absolute justify-between rounded-group p-4"
      style={{
        top,
        width: WIDTH,
        height: WIDTH / CARD_ASPECT_RATIO,
        transform: [{ scale }, { rotate }],
      }}
    >
      <CardLineArt />
      <View className="flex-row items-center justify-between">
        <CardText>{name}</CardText>
        <CardText variant="caption">{value}</CardText>
      </View>
      {children}
    </PaletteSurface>
  );
}

/** The welcome screen's illustration: three tilted cards. */
export function WelcomeCards() {
  const { height } = useWindowDimensions();
  const compactScale =
    height < MIN_COMPACT_HEIGHT ? SHORT_SCALE : COMPACT_SCALE;
  const scale = useIsCompact() ? compactScale : 1;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ height: HEIGHT * scale }}
    >
      <View style={{ width: WIDTH, height: HEIGHT, transform: [{ scale }] }}>
        <TiltedCard
          paletteName="cobalt"
          name={t('onboarding.cards.document')}
        />
        <TiltedCard
          paletteName="graphite"
          name={t('onboarding.cards.login')}
          value={t('onboarding.cards.loginCode')}
        />
        <TiltedCard paletteName="amber" name={t('onboarding.cards.payment')}>
          <CardText variant="mono" className="pt-6">
            {t('onboarding.cards.paymentNumber')}
          </CardText>
          <View className="flex-row items-center justify-between">
            <CardText variant="caption">
              {t('onboarding.cards.holder')}
            </CardText>
            <CardText>{t('onboarding.cards.network')}</CardText>
          </View>
        </TiltedCard>
      </View>
    </View>
  );
}
