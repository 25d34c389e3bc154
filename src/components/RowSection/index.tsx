import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { RowCard } from '../RowGroup';

interface RowSectionProps {
  title: string;
  children: ReactNode;
}

/** A card of rows under a heading. */
export function RowSection({ title, children }: RowSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      <RowCard>{children}</RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
});
