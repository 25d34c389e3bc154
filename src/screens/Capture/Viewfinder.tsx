import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeferredContent } from '../../components/DeferredContent';
import { IconButton } from '../../components/IconButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { TitleBar } from '../../components/TitleBar';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { CameraAccess } from '../../hooks/useCameraAccess';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { CameraHandle } from '../../services/camera';
import { useServices, useSettingsStore } from '../../store';
import { space } from '../../theme';
import type { CaptureMode } from '../../types/position';
import { FramingGuide } from './FramingGuide';
import { FramingTip } from './FramingTip';
import { ReadingProgress } from './ReadingProgress';
import { ShutterBar } from './ShutterBar';
import type { CaptureActions } from './useCaptureActions';

const SIDE_PANEL_WIDTH = 300;

interface ViewfinderProps {
  access: CameraAccess;
  actions: CaptureActions;
  mode: CaptureMode;
  optionsPicker: ReactNode;
}

export function Viewfinder({
  access,
  actions,
  mode,
  optionsPicker,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const isLandscape = useIsWideLayout();
  const hasSeenTip = useSettingsStore(
    state => state.settings.hasSeenFramingTip,
  );
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const dismissTip = useAsyncAction(() =>
    updateSettings({ hasSeenFramingTip: true }),
  );
  const cameraRef = useRef<CameraHandle>(null);
  // Null until the camera has started.
  const [capabilities, setCapabilities] = useState<{
    hasTorch: boolean;
  } | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const torch = { isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn) };

  function renderOverlay(): ReactElement {
    if (actions.pendingPhotoUri !== null) {
      return <ReadingProgress photoUri={actions.pendingPhotoUri} />;
    }
    return !hasSeenTip && mode === 'fullBoard' ? (
      <FramingTip onDismiss={dismissTip.runAction} />
    ) : (
      <FramingGuide mode={mode} />
    );
  }

  return (
    <ScreenLayout
      toastEdge="top"
      header={
        <TitleBar
          title={t('capture.title')}
          actions={
            <IconButton
              icon={Pencil}
              label={t('capture.enterByHand')}
              isDisabled={actions.isBusy}
              onPress={actions.enterByHand}
            />
          }
        />
      }
    >
      <DeferredContent>
        <View style={isLandscape ? styles.columns : styles.fill}>
          <View style={styles.fill}>
            {access.isAvailable && (
              <camera.View
                ref={cameraRef}
                output="photo"
                isActive={access.isActive}
                isTorchOn={isTorchOn}
                onReady={setCapabilities}
                onFailure={access.reportFailure}
                style={StyleSheet.absoluteFill}
              />
            )}
            {renderOverlay()}
          </View>
          <ScrollContent
            alwaysBounceVertical={false}
            style={[styles.panel, isLandscape && styles.sidePanel]}
            contentContainerStyle={styles.panelContent}
          >
            {optionsPicker}
            <ShutterBar
              isBusy={actions.isBusy}
              isCameraReady={capabilities !== null}
              torch={capabilities?.hasTorch ? torch : null}
              onImport={actions.importPhoto}
              onShutter={() =>
                cameraRef.current && actions.takePhoto(cameraRef.current)
              }
            />
          </ScrollContent>
        </View>
      </DeferredContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  panel: { flexGrow: 0 },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  panelContent: { justifyContent: 'center', paddingTop: space.md },
});
