import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { ModalLayer } from '../ModalLayer';
import { PressTarget } from '../PressTarget';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useZoom } from '../../hooks/useZoom';
import { useServices } from '../../store';
import { brandColors, radius, space, usePalette } from '../../theme';

interface PhotoButtonProps {
  /** Relative to the documents directory. */
  photoPath: string;
  size?: number;
}

/** A thumbnail of a stored photo that opens it full screen. */
export function PhotoButton({
  photoPath,
  size = 48,
}: PhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const uri = useServices().fileSystem.getDocumentUri(photoPath);
  const [isOpen, setIsOpen] = useState(false);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return (
      <View accessible role="img" aria-label={t('detail.photoMissing')}>
        <ImageOff size={24} color={palette.textSecondary} />
      </View>
    );
  }
  return (
    <>
      <PressTarget
        label={t('detail.showPhoto')}
        onPress={() => setIsOpen(true)}
      >
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={[styles.thumbnail, { width: size, height: size }]}
        />
      </PressTarget>
      <ModalLayer
        isVisible={isOpen}
        label={t('detail.photo')}
        onClose={() => setIsOpen(false)}
        style={styles.fill}
      >
        <PhotoViewer uri={uri} onClose={() => setIsOpen(false)} />
      </ModalLayer>
    </>
  );
}

function PhotoViewer({
  uri,
  onClose,
}: {
  uri: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const zoom = useZoom(size);
  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={zoom.gesture}>
        <View onLayout={handleLayout} style={styles.fill}>
          <Animated.View style={[styles.fill, zoom.contentStyle]}>
            <Image
              source={{ uri }}
              accessible
              aria-label={t('detail.photo')}
              resizeMode="contain"
              // Android would otherwise decode too few pixels for the zoom.
              resizeMethod="scale"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={X}
        color="onNavy"
        label={t('common.close')}
        onPress={onClose}
        style={[
          styles.closeButton,
          { top: insets.top + space.sm, right: insets.right + space.sm },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    borderRadius: radius.input,
  },
  fill: { flex: 1 },
  viewer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    backgroundColor: brandColors.photoBackground,
  },
  closeButton: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: brandColors.scrim,
  },
});
