import { useWindowDimensions } from 'react-native';

const SCREEN_MARGIN = 16;
const MAX_CARD_WIDTH = 420;

export function useCardWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(Math.floor(width) - 2 * SCREEN_MARGIN, MAX_CARD_WIDTH);
}
