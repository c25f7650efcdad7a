import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

export function AppMark({ size = 64 }: { size?: number }) {
  const { accent, onAccent } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={accent} />
      <Rect x={12} y={17} width={40} height={30} rx={8} fill={onAccent} />
      <Path d="M56 23.5H40a8.5 8.5 0 0 0 0 17h16z" fill={accent} />
      <Rect x={34.5} y={26.5} width={19} height={11} rx={5.5} fill={onAccent} />
      <Circle cx={40.5} cy={32} r={2.5} fill={accent} />
    </Svg>
  );
}
