import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import { getRecordLabel } from '../../components/record/RecordMarks';
import { CardFace, STRIP_HEIGHT } from '../../components/wallet/CardFace';
import { getCardHeight } from '../../components/wallet/CardSurface';
import { getCardSummary } from '../../core/cards/getCardSummary';
import { t } from '../../i18n';
import type { WalletRecord } from '../../models/wallet';
import { SPRING } from '../../styles/motion';
import { useCardWidth } from './useCardWidth';
import { useExpiryAlert } from './useExpiryAlert';

const PRESSED_OFFSET = -8;
// Cast upwards only, because the side shadows of stacked cards would add up.
const CARD_SHADOW = '0 -6px 6px -5px rgba(0, 0, 0, 0.3)';

interface DeckCardProps {
  record: WalletRecord;
  index: number;
  isLast: boolean;
  /** How much closer each card is to the one before it, in points. */
  overlap: SharedValue<number>;
}

/** Takes a strip's height in the list, and extends under the cards after it. */
export const DeckCard = memo(function DeckCard({
  record,
  index,
  isLast,
  overlap,
}: DeckCardProps) {
  const navigation = useNavigation();
  const width = useCardWidth();
  const expiryAlert = useExpiryAlert(record);
  const pressOffset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pressOffset.get() - index * overlap.get() }],
  }));
  const { title, identifier } = getCardSummary(record);
  const height = isLast ? getCardHeight(width) : STRIP_HEIGHT;
  const hasBarcode = record.type === 'loyaltyCard';
  const params = { recordId: record.id };

  return (
    <Animated.View style={[{ height, alignItems: 'center' }, animatedStyle]}>
      <View className="rounded-group" style={{ boxShadow: CARD_SHADOW }}>
        <CardFace
          card={record}
          width={width}
          expiryAlert={expiryAlert}
          isCovered={!isLast}
          hasStripButton={hasBarcode}
        >
          <Pressable
            role="button"
            aria-label={getRecordLabel(
              record,
              title,
              identifier,
              expiryAlert?.text ?? '',
            )}
            onPress={() => navigation.navigate('CardDetail', params)}
            onPressIn={() =>
              pressOffset.set(withSpring(PRESSED_OFFSET, SPRING))
            }
            onPressOut={() => pressOffset.set(withSpring(0, SPRING))}
            className="absolute inset-x-0 top-0"
            style={{ height }}
          />
          {hasBarcode && (
            <View
              className="absolute right-2 top-0 justify-center"
              style={{ height: STRIP_HEIGHT }}
            >
              <IconButton
                icon="barcode-scan"
                label={t('wallet.actions.showNamedToScan', { name: title })}
                onPress={() => navigation.navigate('ScanView', params)}
              />
            </View>
          )}
        </CardFace>
      </View>
    </Animated.View>
  );
});
