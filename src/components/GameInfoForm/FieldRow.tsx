import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';

interface FieldRowProps {
  /** The width that each child needs at the default text size; spare width is shared in proportion. */
  minWidths: number[];
  children: ReactNode;
}

/** Fields side by side; they stack on a narrow screen or with large text. */
export function FieldRow({ minWidths, children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => {
        const minWidth = minWidths[index] * Math.max(1, fontScale);
        return (
          <View
            style={[styles.cell, { flexBasis: minWidth, flexGrow: minWidth }]}
          >
            {child}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexShrink: 1 },
});
