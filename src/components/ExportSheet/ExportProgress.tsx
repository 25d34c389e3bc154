import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, space } from '../../theme';
import { AppText } from '../AppText';

interface ExportProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ExportProgress({
  label,
  fraction,
}: ExportProgressProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <AppText variant="label">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  progress: { gap: space.sm },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.inputFill,
  },
  bar: { height: '100%', backgroundColor: palette.selected },
}));
