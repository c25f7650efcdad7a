import { FlashList } from '@shopify/flash-list';
import type { ViewProps } from 'react-native';
import {
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { ListCell } from '../../components/ListCell';
import type { WalletRecord } from '../../models/wallet';
import { SPRING } from '../../styles/motion';
import { DeckCard } from './DeckCard';

const INITIAL_OVERLAP = 24;

/** Recycled cells are not in list order, so each states its own depth. */
function StackedCell({
  index,
  style,
  ...props
}: ViewProps & { index: number }) {
  return <ListCell {...props} style={[style, { zIndex: index }]} />;
}

/** The virtualised stack of cards. It fans out when it is mounted. */
export function Deck({ records }: { records: WalletRecord[] }) {
  const overlap = useSharedValue(useReducedMotion() ? 0 : INITIAL_OVERLAP);
  const lastIndex = records.length - 1;

  return (
    <FlashList
      data={records}
      keyExtractor={record => record.id}
      getItemType={(_, index) => (index === lastIndex ? 'last' : 'strip')}
      CellRendererComponent={StackedCell}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      onLoad={() => overlap.set(withSpring(0, SPRING))}
      renderItem={({ item, index }) => (
        <DeckCard
          record={item}
          index={index}
          isLast={index === lastIndex}
          overlap={overlap}
        />
      )}
      contentContainerStyle={{ paddingTop: 8, paddingBottom: 16 }}
    />
  );
}
