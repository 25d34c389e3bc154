import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, space } from '../../theme';
import { Card } from '../Card';

/** Rows with a divider between each pair. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.dividedRow}>{child}</View>
      ))}
    </View>
  );
}

export function RowCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <RowGroup>{children}</RowGroup>
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { paddingVertical: space.xs },
  dividedRow: { borderTopWidth: 1, borderTopColor: palette.divider },
}));
