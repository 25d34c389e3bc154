import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { brandColors, radius, space } from '../../theme';
import type { CaptureMode } from '../../types/position';

/** The short side of the camera's picture divided by its long side. */
const PICTURE_ASPECT_RATIO = 3 / 4;
/** The side of the outline, as a part of the picture's short side. */
const OUTLINE_SPANS = { fullBoard: 0.92, corner: 0.74 };
/** One line of the instruction with its gap. */
const INSTRUCTION_HEIGHT = 36;

/** A square outline inside the camera's picture, with an instruction. */
export function FramingGuide({ mode }: { mode: CaptureMode }): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsWideLayout();
  const [size, handleLayout] = useLayoutSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const pictureSide = isLandscape
    ? Math.min(height, width * PICTURE_ASPECT_RATIO)
    : Math.min(width, height * PICTURE_ASPECT_RATIO);
  const side = Math.min(
    pictureSide * OUTLINE_SPANS[mode],
    height - 2 * INSTRUCTION_HEIGHT,
  );
  return (
    <View onLayout={handleLayout} style={styles.guide}>
      <View style={styles.instruction}>
        <AppText variant="captionStrong" align="center">
          {t(`capture.guide.${mode}`)}
        </AppText>
      </View>
      {size && <View style={[styles.outline, { width: side, height: side }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    // Balances the instruction, so that the outline is centered in the picture.
    paddingBottom: INSTRUCTION_HEIGHT,
    pointerEvents: 'none',
  },
  outline: {
    borderWidth: 2,
    borderColor: brandColors.accent,
    borderRadius: radius.button,
    boxShadow: `0 0 2px ${brandColors.scrim}`,
  },
  instruction: {
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: brandColors.scrim,
  },
});
