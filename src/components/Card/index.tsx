import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW, createThemedStyles, radius, space } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(palette => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: CARD_SHADOW,
  },
}));
