import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

interface FieldRowProps {
  /** The relative width of each child. */
  weights: number[];
  children: ReactNode;
}

/** Fields side by side; with large text they stack. */
export function FieldRow({ weights, children }: FieldRowProps): ReactElement {
  const isRow = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.fields, isRow && styles.row]}>
      {Children.map(children, (child, index) => (
        <View style={isRow && { flex: weights[index] }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
  row: { flexDirection: 'row' },
});
