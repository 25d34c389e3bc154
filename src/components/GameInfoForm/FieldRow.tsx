import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { space, textStyles } from '../../theme';
import { AppText } from '../AppText';

const NO_BREAK_SPACE = '\u00a0';

interface FieldRowProps {
  /** The width that each child needs at the default text size; spare width is shared in proportion. */
  minWidths: number[];
  children: ReactNode;
}

/**
 * Fields side by side; they stack on a narrow screen or with large text.
 * An input has no stable intrinsic width, so `minWidths` grow with a measured
 * line of text. `fontScale` would overstate Android's nonlinear text scaling.
 */
export function FieldRow({ minWidths, children }: FieldRowProps): ReactElement {
  const [lineSize, handleLineLayout] = useLayoutSize();
  const textScale = Math.max(
    1,
    (lineSize?.height ?? 0) / textStyles.label.lineHeight,
  );
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="label"
        onLayout={handleLineLayout}
        style={styles.measuredLine}
      >
        {NO_BREAK_SPACE}
      </AppText>
      {Children.map(children, (child, index) => {
        const minWidth = minWidths[index] * textScale;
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
  measuredLine: { position: 'absolute' },
  cell: { flexShrink: 1 },
});
