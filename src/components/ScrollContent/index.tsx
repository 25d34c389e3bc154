import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, space } from '../../theme';

/** A scrolling column with the screen margin, centered on tablets. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.column, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

export const contentStyles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
