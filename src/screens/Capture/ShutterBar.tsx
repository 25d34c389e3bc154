import Flashlight from 'lucide-react-native/icons/flashlight';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressTarget } from '../../components/PressTarget';
import { brandColors, BUTTON_HEIGHT, radius, space } from '../../theme';

const SHUTTER_DIAMETER = 76;
const ICON_SIZE = 24;

interface ShutterBarProps {
  isBusy: boolean;
  isCameraReady: boolean;
  /** Null when the camera has no torch. */
  torch: { isOn: boolean; onToggle(): void } | null;
  onImport(): void;
  onShutter(): void;
}

export function ShutterBar({
  isBusy,
  isCameraReady,
  torch,
  onImport,
  onShutter,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation();
  const torchColor = torch?.isOn ? 'accent' : 'onNavy';
  return (
    <View style={styles.bar}>
      <PressTarget
        label={t('capture.import')}
        disabled={isBusy}
        onPress={() => onImport()}
        style={styles.side}
      >
        <ImageIcon size={ICON_SIZE} color={brandColors.onNavy} />
        <AppText variant="captionStrong" align="center">
          {t('capture.import')}
        </AppText>
      </PressTarget>
      <PressTarget
        label={t('capture.shutter')}
        disabled={isBusy || !isCameraReady}
        onPress={() => onShutter()}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </PressTarget>
      {torch ? (
        <PressTarget
          role="switch"
          label={t('capture.torch')}
          aria-checked={torch.isOn}
          onPress={() => torch.onToggle()}
          style={styles.side}
        >
          <Flashlight
            size={ICON_SIZE}
            color={brandColors[torchColor]}
            fill={torch.isOn ? brandColors.accent : 'none'}
          />
          <AppText variant="captionStrong" color={torchColor} align="center">
            {t('capture.torch')}
          </AppText>
        </PressTarget>
      ) : (
        <View style={styles.side} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  side: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  shutterRing: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: space.xs,
    borderWidth: 3,
    borderColor: brandColors.onNavy,
    borderRadius: radius.pill,
  },
  shutter: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: brandColors.accent,
  },
});
