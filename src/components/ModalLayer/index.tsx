import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { brandColors } from '../../theme';
import { ModalToastHost } from '../ToastHost';
import { TouchShield } from './TouchShield';

interface ModalLayerProps {
  isVisible: boolean;
  label: string;
  onClose(): void;
  /** Positions `children` on the scrim. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrim above the screen; a tap on it, Android back or VoiceOver's escape calls `onClose`. */
export function ModalLayer({
  isVisible,
  label,
  onClose,
  style,
  children,
}: ModalLayerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.layer, style]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={styles.scrim}
        />
        {children}
        <TouchShield />
        {isVisible && <ModalToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: brandColors.scrim },
});
