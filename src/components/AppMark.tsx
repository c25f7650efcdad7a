import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

// The same outline as assets/icon.svg.
const WALLET_PATH =
  'M20 17H42A8 8 0 0 1 49.8 23.25H40A8.75 8.75 0 0 0 40 40.75H49.8A8 8 0 0 1 42 47H20A8 8 0 0 1 12 39V25A8 8 0 0 1 20 17Z M40 26.5H48A5.5 5.5 0 0 1 48 37.5H40A5.5 5.5 0 0 1 40 26.5Z M41 29A3 3 0 0 0 41 35A3 3 0 0 0 41 29Z';

export function AppMark({ size = 64 }: { size?: number }) {
  const { accent, onAccent } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={accent} />
      <Path d={WALLET_PATH} fill={onAccent} />
    </Svg>
  );
}
