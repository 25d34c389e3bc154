import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { brandColors } from '../../theme';

const VIEWFINDER_PATH =
  'M8 16v-5a3 3 0 0 1 3-3h5M32 8h5a3 3 0 0 1 3 3v5M40 32v5a3 3 0 0 1-3 3h-5M16 40h-5a3 3 0 0 1-3-3v-5';

export function AppLogo({ size }: { size: number }): ReactElement {
  const { accent, navy, onNavy } = brandColors;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={navy} />
      <Path
        d={VIEWFINDER_PATH}
        stroke={accent}
        strokeWidth={2.6}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={20} cy={20} r={7.5} fill={accent} />
      <Circle
        cx={28}
        cy={28}
        r={8.3}
        fill={onNavy}
        stroke={navy}
        strokeWidth={1.6}
      />
    </Svg>
  );
}
