import type { ReactElement } from 'react';
import { RadialGradient, Stop } from 'react-native-svg';
import { boardColors } from '../../theme';
import type { Color } from '../../types/board';

export function StoneGradient({
  id,
  color,
}: {
  id: string;
  color: Color;
}): ReactElement {
  const [highlight, body, rim] = boardColors.stone[color];
  return (
    <RadialGradient id={id} cx="35%" cy="30%" fx="35%" fy="30%" r="78%">
      <Stop offset={0} stopColor={highlight} />
      <Stop offset={0.45} stopColor={body} />
      <Stop offset={1} stopColor={rim} />
    </RadialGradient>
  );
}
